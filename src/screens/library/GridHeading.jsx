import { useNavigation } from '@react-navigation/native';
import { HeaderLink, ListHeader } from '../../components/ui/ListHeader';
import { formatCount, formatInteger } from '../../utils/format';

/** "38 of 456 albums", beside the link to Pick an album. */
export function GridHeading({ noun, itemCount, totalCount }) {
  const navigation = useNavigation();
  const totalText = formatCount(totalCount, noun);
  return (
    <ListHeader
      label={
        itemCount < totalCount
          ? `${formatInteger(itemCount)} of ${totalText}`
          : totalText
      }
    >
      <HeaderLink
        label="Pick an album"
        onPress={() => navigation.navigate('PickAlbum')}
      />
    </ListHeader>
  );
}
