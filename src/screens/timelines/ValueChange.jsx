import { Caption, Text } from '../../components/ui/Text';

/** "5.0 → 7.5", or `newText` alone when `oldText` is null. */
export function ValueChange({ oldText, newText }) {
  return (
    <Caption>
      {oldText !== null && `${oldText} → `}
      <Text variant="rowValue">{newText}</Text>
    </Caption>
  );
}
