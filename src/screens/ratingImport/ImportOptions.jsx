import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { ChipField } from '../../components/ui/Chip';
import { SwitchRow } from '../../components/ui/ListRow';
import { hasChanges } from '../../lib/import/changes';
import { conflictRuleChanged } from '../../store/ratingImport/ratingImportSlice';
import { updateImportOptions } from '../../store/ratingImport/thunks';
import { formatCount } from '../../utils/format';

const SCALE_OPTIONS = [5, 10, 100].map(value => ({
  value,
  label: `Out of ${value}`,
}));

const DATE_ORDER_OPTIONS = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
];

function describeAbsentCounts({ albumCount, trackCount }) {
  const texts = [
    albumCount > 0 && formatCount(albumCount, 'album'),
    trackCount > 0 &&
      formatCount(trackCount, albumCount > 0 ? 'other track' : 'track'),
  ];
  return `${texts.filter(Boolean).join(' and ')} not on this device`;
}

export function ImportOptions({ preview, replacesConflicts }) {
  const dispatch = useDispatch();
  const { source, options, plan } = preview;
  return (
    <>
      {source.isScaleAdjustable && (
        <ChipField
          label={source.albumScale ? 'Track scale' : 'Scale'}
          options={SCALE_OPTIONS}
          value={options.scale}
          onChange={scale => dispatch(updateImportOptions({ scale }))}
          style={styles.chips}
        />
      )}
      {source.isScaleAdjustable && source.albumScale !== null && (
        <ChipField
          label="Album scale"
          options={SCALE_OPTIONS}
          value={options.albumScale}
          onChange={albumScale => dispatch(updateImportOptions({ albumScale }))}
          style={styles.chips}
        />
      )}
      {source.hasAmbiguousDates && (
        <ChipField
          label="Date order"
          options={DATE_ORDER_OPTIONS}
          value={options.dateOrder}
          onChange={dateOrder => dispatch(updateImportOptions({ dateOrder }))}
          style={styles.chips}
        />
      )}
      {hasChanges(plan.absentCounts) && (
        <SwitchRow
          title="Keep albums without files"
          detail={describeAbsentCounts(plan.absentCounts)}
          value={options.keepsUnmatched}
          onChange={keepsUnmatched =>
            dispatch(updateImportOptions({ keepsUnmatched }))
          }
        />
      )}
      {plan.conflicts.length > 0 && (
        <SwitchRow
          title="Replace my ratings"
          detail={`${formatCount(plan.conflicts.length, 'differs', 'differ')} from the file`}
          value={replacesConflicts}
          onChange={value => dispatch(conflictRuleChanged(value))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: 10 },
});
