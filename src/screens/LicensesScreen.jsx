import { PageScrollView } from '../components/nav/PageScroll';
import { DetailScreen, PageTitle } from '../components/nav/Screen';
import { ListRow } from '../components/ui/ListRow';
import { useOverlay } from '../hooks/useOverlay';
import licenses from './licenses/licenses.json';
import { LicenseSheet } from './licenses/LicenseSheet';

export function LicensesScreen() {
  const { openSheet } = useOverlay();
  return (
    <DetailScreen title="Licences">
      <PageScrollView>
        <PageTitle
          title="Licences"
          description="Verso is built on this open-source work. Tap an entry to read its licence."
        />
        {licenses.packages.map(entry => (
          <ListRow
            key={entry.name}
            title={entry.name}
            detail={entry.copyright}
            value={entry.licenseIds.join(', ')}
            onPress={() => openSheet(LicenseSheet, entry)}
          />
        ))}
      </PageScrollView>
    </DetailScreen>
  );
}
