import { View } from 'react-native';
import { ChipGroup } from '../../components/ui/Chip';
import { Label } from '../../components/ui/Text';

/** A choice between two conflicting ratings or scores. `subject` completes its accessible name. */
export function ValueChoice({ label, subject, style, ...groupProps }) {
  return (
    <View style={style}>
      <Label aria-hidden>{label}</Label>
      <ChipGroup
        label={subject ? `${label} for ${subject}` : label}
        {...groupProps}
      />
    </View>
  );
}
