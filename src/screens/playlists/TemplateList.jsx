import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { describeRules } from '../../lib/playlists/ruleText';
import { SMART_TEMPLATES } from '../../lib/playlists/templates';

/** The smart playlist templates whose names are not among `playlists`. */
export function TemplateList({ playlists }) {
  const navigation = useNavigation();
  const templates = SMART_TEMPLATES.filter(
    ({ name }) => !playlists.some(playlist => playlist.name === name),
  );
  return (
    templates.length > 0 && (
      <Section title="Starting points">
        {templates.map(template => (
          <ListRow
            key={template.name}
            icon="filter"
            title={template.name}
            detail={describeRules(template.rules)}
            hasChevron
            onPress={() =>
              navigation.navigate('SmartPlaylistEditor', { template })
            }
          />
        ))}
      </Section>
    )
  );
}
