import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { ChipField } from '../../components/ui/Chip';
import { SwitchRow } from '../../components/ui/ListRow';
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

export function ImportOptions({ preview, replacesConflicts }) {
  const dispatch = useDispatch();
  const { source, options, plan } = preview;
  return (
    <>
      {source.isScaleAdjustable && (
        <ChipField
          label="Scale"
          options={SCALE_OPTIONS}
          value={options.scale}
          onChange={scale => dispatch(updateImportOptions({ scale }))}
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
