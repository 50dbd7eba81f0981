import { useNavigation } from '@react-navigation/native';
import { useOverlay } from '../../components/overlay/OverlayContext';
import { IconButton } from '../../components/ui/Button';
import { useRunAction } from '../../hooks/useRunAction';
import { getNameError } from '../../lib/limits';
import { exportPlaylist } from '../../store/m3u/thunks';
import {
  deletePlaylist,
  renamePlaylist,
  restorePlaylist,
} from '../../store/playlists/thunks';

export function PlaylistMenuButton({ playlist }) {
  const navigation = useNavigation();
  const { requestText, showMenu, showToast } = useOverlay();
  const runAction = useRunAction();

  async function handleRename() {
    const name = await requestText({
      title: 'Rename playlist',
      label: 'Name',
      initialValue: playlist.name,
      confirmLabel: 'Save',
      getError: getNameError,
    });
    if (name !== undefined) {
      await runAction(renamePlaylist({ playlistId: playlist.id, name }));
    }
  }

  async function handleExport() {
    if ((await runAction(exportPlaylist(playlist.id))).result) {
      showToast('Playlist exported');
    }
  }

  async function handleDelete() {
    const { isSuccess, result } = await runAction(deletePlaylist(playlist.id));
    if (isSuccess) {
      navigation.goBack();
      showToast('Playlist deleted', {
        label: 'Undo',
        onPress: () => runAction(restorePlaylist(result)),
      });
    }
  }

  const options = [
    { icon: 'edit', label: 'Rename', onPress: handleRename },
    { icon: 'upload', label: 'Export as M3U8', onPress: handleExport },
    { icon: 'trash', label: 'Delete playlist', onPress: handleDelete },
  ];
  return (
    <IconButton
      icon="more"
      label="Playlist options"
      onPress={() => showMenu({ title: playlist.name, options })}
    />
  );
}
