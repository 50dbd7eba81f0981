import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from './Sheet';

/**
 * Each truthy entry of `options` is `{ label, detail, icon }` with an `onPress`
 * to call or a `value` to close with. `selectedValue` gets a check mark.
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
  return options
    .filter(Boolean)
    .map(({ label, detail, icon, value, onPress }) => {
      const isSelected = selectedValue !== undefined && value === selectedValue;
      return (
        <ListRow
          key={label}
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
      );
    });
}
