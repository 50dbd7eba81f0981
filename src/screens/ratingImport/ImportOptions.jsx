import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ChipGroup } from '../../components/ui/Chip';
import { SwitchRow } from '../../components/ui/ListRow';
import { Label } from '../../components/ui/Text';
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

function LabelledChips(chipGroupProps) {
  return (
    <View style={styles.chips}>
      <Label aria-hidden>{chipGroupProps.label}</Label>
      <ChipGroup {...chipGroupProps} />
    </View>
  );
}

export function ImportOptions({ preview, replacesConflicts }) {
  const dispatch = useDispatch();
  const { source, options, plan } = preview;
  return (
    <>
      {source.isScaleAdjustable && (
        <LabelledChips
          label="Scale"
          options={SCALE_OPTIONS}
          value={options.scale}
          onChange={scale => dispatch(updateImportOptions({ scale }))}
        />
      )}
      {source.hasAmbiguousDates && (
        <LabelledChips
          label="Date order"
          options={DATE_ORDER_OPTIONS}
          value={options.dateOrder}
          onChange={dateOrder => dispatch(updateImportOptions({ dateOrder }))}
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
