import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useRunAction } from '../../hooks/useRunAction';
import { selectAlbum } from '../../store/library/entitySelectors';
import { setAlbumHidden } from '../../store/library/visibilityThunks';

export function HiddenNotice({ albumId }) {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const isHidden = useSelector(state => selectAlbum(state, albumId)?.hidden);
  const isExcluded = useSelector(
    state => selectAlbum(state, albumId)?.inExcludedDirectory,
  );
  if (!isHidden && !isExcluded) {
    return null;
  }
  return (
    <Notice
      role="status"
      icon="hide"
      title={isHidden ? 'This album is hidden' : 'Its folder is left out'}
      detail="It stays out of Library and Search. Nothing is deleted."
      style={styles.notice}
    >
      {isHidden ? (
        <Button
          label="Show album"
          onPress={() => runAction(setAlbumHidden({ albumId, hidden: false }))}
        />
      ) : (
        <Button
          label="Folders"
          onPress={() => navigation.navigate('Directories')}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 14 },
});
