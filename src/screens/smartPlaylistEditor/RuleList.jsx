import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/ui/Button';
import { Caption, Label } from '../../components/ui/Text';
import { useOverlay } from '../../hooks/useOverlay';
import { MAX_RULE_COUNT } from '../../lib/limits';
import { createRule } from '../../lib/playlists/smartRules';
import { RULE_COUNT_MESSAGE } from '../../lib/playlists/validation';
import { FIELD_OPTIONS } from './ruleOptions';
import { RuleSentence } from './RuleSentence';

export function RuleList({ rules, onChange }) {
  const { showMenu } = useOverlay();

  async function addRule() {
    const field = await showMenu({ title: 'Add rule', options: FIELD_OPTIONS });
    if (field !== undefined) {
      onChange([...rules, createRule(field)]);
    }
  }

  const replaceRule = (ruleIndex, newRules) =>
    onChange(
      rules.flatMap((rule, index) => (index === ruleIndex ? newRules : rule)),
    );

  return (
    <View style={styles.list}>
      {rules.map((rule, index) => (
        <View key={index} role="group" aria-label={`Rule ${index + 1}`}>
          <View style={styles.heading}>
            <Label style={styles.label}>
              {index === 0 ? 'Include a track when' : 'And'}
            </Label>
            <IconButton
              icon="close"
              label={`Remove rule ${index + 1}`}
              size={16}
              color="textSecondary"
              onPress={() => replaceRule(index, [])}
            />
          </View>
          <RuleSentence
            rule={rule}
            onChange={newRule => replaceRule(index, [newRule])}
          />
        </View>
      ))}
      <View style={styles.footer}>
        {rules.length === 0 && (
          <Caption>Without a rule, every track is included.</Caption>
        )}
        {rules.length < MAX_RULE_COUNT ? (
          <Button icon="add" label="Add rule" onPress={addRule} />
        ) : (
          <Caption>{RULE_COUNT_MESSAGE}</Caption>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -12, marginBottom: 4 },
  heading: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  footer: { gap: 12, marginTop: 16 },
});
