import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Caption } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { usePreference } from '../../hooks/usePreference';
import { selectHasAnyScore } from '../../store/ratingImport/selectors';
import { sizes } from '../../theme/tokens';

/** Links to the importer until an album has a score or the user declines. */
export function ImportOffer() {
  const navigation = useNavigation();
  const [isDismissed, setIsDismissed] = usePreference('isImportOfferDismissed');
  const isOffered = useSelector(
    state => !isDismissed && !selectHasAnyScore(state),
  );
  return (
    isOffered && (
      <View style={styles.line}>
        <View style={styles.fill}>
          <TouchableRow
            onPress={() => navigation.navigate('ImportRatings')}
            style={styles.offer}
          >
            <Icon name="download" size={16} color="textSecondary" />
            <Caption style={styles.fill}>
              Rated music before? Import ratings
            </Caption>
          </TouchableRow>
        </View>
        <IconButton
          icon="close"
          label="Hide this offer"
          size={16}
          color="textSecondary"
          onPress={() => setIsDismissed(true)}
          style={styles.close}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  offer: { minHeight: sizes.touchTarget, gap: 8 },
  close: { alignItems: 'flex-end' },
});
