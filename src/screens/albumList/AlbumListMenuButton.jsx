import { useNavigation } from '@react-navigation/native';
import { useRenamePrompt } from '../../components/playlists/useNamePrompts';
import { IconButton } from '../../components/ui/Button';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { useRunUndoableAction } from '../../hooks/useRunUndoableAction';
import {
  deleteAlbumList,
  renameAlbumList,
  restoreAlbumList,
  setAlbumListNumbered,
} from '../../store/albumLists/thunks';

export function AlbumListMenuButton({ albumList }) {
  const { id: albumListId, numbered } = albumList;
  const navigation = useNavigation();
  const { showMenu } = useOverlay();
  const runAction = useRunAction();
  const runUndoableAction = useRunUndoableAction();
  const handleRename = useRenamePrompt('Rename list', albumList.name, name =>
    renameAlbumList({ albumListId, name }),
  );

  async function handleDelete() {
    const action = deleteAlbumList(albumListId);
    if (await runUndoableAction(action, 'List deleted', restoreAlbumList)) {
      navigation.goBack();
    }
  }

  const options = [
    {
      icon: 'number',
      label: numbered ? 'Hide numbers' : 'Number the albums',
      onPress: () =>
        runAction(setAlbumListNumbered({ albumListId, numbered: !numbered })),
    },
    { icon: 'edit', label: 'Rename', onPress: handleRename },
    { icon: 'trash', label: 'Delete list', onPress: handleDelete },
  ];
  return (
    <IconButton
      icon="more"
      label="List options"
      onPress={() => showMenu({ title: albumList.name, options })}
    />
  );
}
