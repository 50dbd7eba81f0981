import { Linking } from 'react-native';
import { PageScrollView } from '../components/nav/PageScroll';
import { DetailScreen, PageTitle } from '../components/nav/Screen';
import { ListRow } from '../components/ui/ListRow';
import packageLicenses from './licenses/packages.json';

const FONT_LICENSE = {
  name: 'Hanken Grotesk',
  license: 'OFL-1.1',
  copyright: 'Copyright 2021 The Hanken Grotesk Project Authors',
};

export function LicensesScreen() {
  return (
    <DetailScreen title="Licences">
      <PageScrollView>
        <PageTitle
          title="Licences"
          description="Verso is built on this open-source work. Tap an entry to read its licence online."
        />
        {[FONT_LICENSE, ...packageLicenses].map(
          ({ name, license, copyright }) => (
            <ListRow
              key={name}
              role="link"
              title={name}
              detail={copyright}
              value={license}
              onPress={() =>
                Linking.openURL(`https://spdx.org/licenses/${license}.html`)
              }
            />
          ),
        )}
      </PageScrollView>
    </DetailScreen>
  );
}
