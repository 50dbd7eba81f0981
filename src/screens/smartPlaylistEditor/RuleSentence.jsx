import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { ErrorText, Input } from '../../components/ui/TextField';
import { Touchable } from '../../components/ui/Touchable';
import { useOverlay } from '../../hooks/useOverlay';
import { createRule, isValidRule } from '../../lib/playlists/smartRules';
import { useTheme } from '../../theme/ThemeContext';
import { fonts, radii, sizes } from '../../theme/tokens';
import {
  FIELD_EDITORS,
  FIELD_OPTIONS,
  getOperatorOptions,
} from './ruleOptions';

/** Words of the sentence that open a menu of their alternatives. */
function Choice({ title, text, options, value, onChange }) {
  const { showMenu } = useOverlay();

  async function handlePress() {
    const newValue = await showMenu({ title, options, selectedValue: value });
    if (newValue !== undefined && newValue !== value) {
      onChange(newValue);
    }
  }

  return (
    <Touchable onPress={handlePress} style={styles.words}>
      <Text variant="rowTitle" style={styles.text}>
        {text ?? options.find(option => option.value === value)?.label ?? value}
      </Text>
      <Icon name="chevronDown" size={12} color="textSecondary" />
    </Touchable>
  );
}

function NumberInput({ editor: { label, inputMode, unit }, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View style={styles.words}>
      <Input
        aria-label={unit ? `Number of ${unit}s` : label}
        inputMode={inputMode}
        selectTextOnFocus
        value={value}
        // Some locales' decimal keypads have only a comma.
        onChangeText={text => onChange(text.trim().replace(',', '.'))}
        style={[
          styles.input,
          { backgroundColor: colors.background, borderColor: colors.control },
        ]}
      />
      {unit && (
        <Text variant="rowTitle">{value === '1' ? unit : `${unit}s`}</Text>
      )}
    </View>
  );
}

export function RuleSentence({ rule, onChange }) {
  const editor = FIELD_EDITORS[rule.field];
  const operatorOptions = getOperatorOptions(rule.field);
  const valueProps = {
    value: rule.value,
    onChange: value => onChange({ ...rule, value }),
  };
  return (
    <Card style={styles.card}>
      <View style={styles.sentence}>
        <Choice
          title="Rule"
          text={editor.subject}
          options={FIELD_OPTIONS}
          value={rule.field}
          onChange={field => onChange(createRule(field))}
        />
        {operatorOptions.length > 1 && (
          <Choice
            title={editor.label}
            options={operatorOptions}
            value={rule.op}
            onChange={op => onChange({ ...rule, op })}
          />
        )}
        {editor.valueOptions ? (
          <Choice
            title={editor.label}
            options={editor.valueOptions}
            {...valueProps}
          />
        ) : (
          <NumberInput editor={editor} {...valueProps} />
        )}
      </View>
      {!isValidRule(rule) && (
        <View style={styles.error}>
          <ErrorText>{editor.error}</ErrorText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8 },
  sentence: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  words: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  text: { flexShrink: 1 },
  input: {
    width: 64,
    minHeight: sizes.touchTarget,
    marginRight: 4,
    borderRadius: radii.card,
    borderWidth: 1,
    fontFamily: fonts.medium,
    textAlign: 'center',
  },
  error: { paddingVertical: 8 },
});
