import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';

/** `artist` is a name to start the form with. */
export function AddAlbumButton({ artist, ...buttonProps }) {
  const navigation = useNavigation();
  return (
    <Button
      icon="add"
      label="Add an album"
      onPress={() => navigation.navigate('ManualAlbum', { artist })}
      {...buttonProps}
    />
  );
}
