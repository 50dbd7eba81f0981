import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Label, Text } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { formatCount, formatInteger } from '../../utils/format';

/** "38 of 456 albums", beside the link to Pick an album. */
export function GridHeading({ noun, itemCount, totalCount }) {
  const navigation = useNavigation();
  const totalText = formatCount(totalCount, noun);
  return (
    <View style={styles.heading}>
      <Label>
        {itemCount < totalCount
          ? `${formatInteger(itemCount)} of ${totalText}`
          : totalText}
      </Label>
      <TouchableRow
        onPress={() => navigation.navigate('PickAlbum')}
        style={styles.link}
      >
        <Text variant="button">Pick an album</Text>
        <Icon name="chevronRight" size={14} />
      </TouchableRow>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  link: { minHeight: 44, gap: 3 },
});
