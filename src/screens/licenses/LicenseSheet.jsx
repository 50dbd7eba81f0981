import { StyleSheet } from 'react-native';
import { Sheet } from '../../components/overlay/Sheet';
import { Section } from '../../components/ui/Section';
import { Caption } from '../../components/ui/Text';
import licenses from './licenses.json';

export function LicenseSheet({ name, copyright, licenseIds }) {
  return (
    <Sheet title={name}>
      {copyright !== null && <Caption>{copyright}</Caption>}
      {licenseIds.map(licenseId => (
        <Section key={licenseId} title={licenseId}>
          {licenses.paragraphsByLicenseId[licenseId].map((paragraph, index) => (
            <Caption key={index} color="textPrimary" style={styles.paragraph}>
              {paragraph}
            </Caption>
          ))}
        </Section>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paragraph: { marginVertical: 5 },
});
