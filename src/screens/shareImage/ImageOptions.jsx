import { StyleSheet, View } from 'react-native';
import { Chip, ChipBar, ChipGroup } from '../../components/ui/Chip';
import { useOverlay } from '../../hooks/useOverlay';
import {
  getHeadingError,
  GRID_LAYOUTS,
  LIST_LAYOUT,
} from '../../lib/shareImage/imageLayout';

const LAYOUT_OPTIONS = [
  { value: LIST_LAYOUT, label: 'List' },
  ...GRID_LAYOUTS.map(value => ({ value, label: `${value} × ${value}` })),
];

export function ImageOptions({ options, isCard, onChange }) {
  const { requestText } = useOverlay();

  async function editHeading() {
    const heading = await requestText({
      title: 'Edit heading',
      label: 'Heading',
      initialValue: options.heading,
      confirmLabel: 'Save',
      getError: getHeadingError,
    });
    if (typeof heading === 'string') {
      onChange({ ...options, heading });
    }
  }

  const renderToggle = (label, field) => (
    <Chip
      role="checkbox"
      aria-checked={options[field]}
      label={label}
      isSelected={options[field]}
      onPress={() => onChange({ ...options, [field]: !options[field] })}
    />
  );

  return (
    <View style={styles.options}>
      {!isCard && (
        <ChipBar>
          <ChipGroup
            label="Layout"
            options={LAYOUT_OPTIONS}
            value={options.layout}
            onChange={layout => onChange({ ...options, layout })}
          />
        </ChipBar>
      )}
      <ChipBar>
        {!isCard &&
          options.layout !== LIST_LAYOUT &&
          renderToggle('Titles', 'hasTitles')}
        {renderToggle('Scores', 'hasScores')}
        {renderToggle('Dark', 'isDark')}
        <Chip label="Edit heading" onPress={editHeading} />
      </ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { marginTop: -8 },
});
