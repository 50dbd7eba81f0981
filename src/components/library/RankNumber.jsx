import { StyleSheet } from 'react-native';
import { fonts } from '../../theme/tokens';
import { Text } from '../ui/Text';

export function RankNumber({ rank }) {
  return (
    <Text variant={rank < 100 ? 'sectionTitle' : 'caption'} style={styles.rank}>
      {rank}
    </Text>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 26, marginRight: -6, fontFamily: fonts.regular },
});
