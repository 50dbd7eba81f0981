import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Label, Text } from './Text';
import { TouchableRow } from './Touchable';

const MIN_HEIGHT = 44;

/** The line above a tab's list: `label` at the left, and the actions `children` at the right. */
export function ListHeader({ label, labelRole, children }) {
  return (
    <View style={styles.header}>
      <Label role={labelRole} style={styles.label}>
        {label}
      </Label>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function HeaderLink({ label, icon = 'chevronRight', onPress }) {
  return (
    <TouchableRow onPress={onPress} style={styles.link}>
      <Text variant="button">{label}</Text>
      <Icon name={icon} size={14} />
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  label: { marginVertical: 6 },
  actions: { flexDirection: 'row', alignItems: 'center' },
  link: { minHeight: MIN_HEIGHT, gap: 3 },
});
