import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from './Sheet';

/**
 * Each truthy entry of `options` is `{ label, detail, icon }` with an `onPress`
 * to call or a `value` to close with. `startsGroup` draws a hairline above it.
 * `selectedValue` gets a check mark.
 */
export function MenuSheet({ title, options, selectedValue, onClose }) {
  return (
    <Sheet title={title}>
      <MenuRows
        options={options}
        selectedValue={selectedValue}
        onClose={onClose}
      />
    </Sheet>
  );
}

export function MenuRows({ options, selectedValue, onClose }) {
  const { colors } = useTheme();
  return options
    .filter(Boolean)
    .map(({ label, detail, icon, value, startsGroup, onPress }) => {
      const isSelected = selectedValue !== undefined && value === selectedValue;
      return (
        <View
          key={label}
          style={
            startsGroup && [styles.groupStart, { borderColor: colors.border }]
          }
        >
          <ListRow
            {...(selectedValue !== undefined && {
              role: 'radio',
              'aria-checked': isSelected,
            })}
            icon={icon}
            title={label}
            detail={detail}
            trailing={isSelected && <Icon name="check" size={18} />}
            onPress={() => {
              onClose(value);
              onPress?.();
            }}
          />
        </View>
      );
    });
}

const styles = StyleSheet.create({
  groupStart: { marginTop: 4, paddingTop: 4, borderTopWidth: 1 },
});
