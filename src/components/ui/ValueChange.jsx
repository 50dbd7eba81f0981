import { Caption, Text } from './Text';

/** A secondary `prefix`, such as "5.0 →" or "Still", before a bold `valueText`. Either is optional. */
export function ValueChange({ prefix, valueText }) {
  return (
    <Caption>
      {prefix && valueText ? `${prefix} ` : prefix}
      {valueText && <Text variant="rowValue">{valueText}</Text>}
    </Caption>
  );
}
