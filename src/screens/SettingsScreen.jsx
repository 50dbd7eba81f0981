import { version } from '../../package.json';
import { PageScrollView } from '../components/nav/PageScroll';
import { DetailScreen, PageTitle } from '../components/nav/Screen';
import { ChipGroup } from '../components/ui/Chip';
import { Deferred } from '../components/ui/Deferred';
import { ListRow } from '../components/ui/ListRow';
import { Section } from '../components/ui/Section';
import { usePreference } from '../hooks/usePreference';
import { BackupSection } from './settings/BackupSection';
import { ErrorLogRow } from './settings/ErrorLogRow';
import { ExportSection } from './settings/ExportSection';
import { ImportSection } from './settings/ImportSection';
import { LibrarySection } from './settings/LibrarySection';
import { LockSection } from './settings/LockSection';
import { PlaybackSection } from './settings/PlaybackSection';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen({ navigation }) {
  const [appearance, setAppearance] = usePreference('appearance');
  return (
    <DetailScreen title="Settings">
      <PageScrollView>
        <PageTitle title="Settings" />
        <BackupSection />
        <ImportSection />
        <Deferred>
          <ExportSection />
          <LibrarySection />
          <PlaybackSection />
          <LockSection />
          <Section title="Appearance">
            <ChipGroup
              label="Appearance"
              options={APPEARANCE_OPTIONS}
              value={appearance}
              onChange={setAppearance}
            />
          </Section>
          <Section title="About">
            <ListRow title="Version" value={version} />
            <ErrorLogRow />
            <ListRow
              title="Licences"
              hasChevron
              onPress={() => navigation.navigate('Licenses')}
            />
          </Section>
        </Deferred>
      </PageScrollView>
    </DetailScreen>
  );
}
