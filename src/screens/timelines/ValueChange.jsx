import { Caption, Text } from '../../components/ui/Text';

/** "5.0 → 7.5"; "7.5" when `oldText` is null; "was 5.0" when `newText` is null. */
export function ValueChange({ oldText, newText }) {
  return newText === null ? (
    <Caption>{`was ${oldText}`}</Caption>
  ) : (
    <Caption>
      {oldText !== null && `${oldText} → `}
      <Text variant="rowValue">{newText}</Text>
    </Caption>
  );
}
