import { StyleSheet } from 'react-native';
import { ChipGroup } from '../../components/ui/Chip';
import { Section } from '../../components/ui/Section';
import { Caption } from '../../components/ui/Text';
import { countEntries } from '../../lib/import/changes';
import { formatInteger } from '../../utils/format';

/** Chooses which of `lists`, each `{ name, label, description }`, a preview shows of `plan`. */
export function ListPicker({ plan, lists, list, onChange }) {
  return (
    <Section title="In the file">
      <ChipGroup
        label="In the file"
        options={lists.map(({ name, label }) => ({
          value: name,
          label: `${label} ${formatInteger(countEntries(plan[name]))}`,
        }))}
        value={list.name}
        onChange={onChange}
      />
      <Caption style={styles.description}>{list.description}</Caption>
    </Section>
  );
}

const styles = StyleSheet.create({
  description: { marginTop: 4, marginBottom: 6 },
});
