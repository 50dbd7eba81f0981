import { useNavigation } from '@react-navigation/native';
import { useRenamePrompt } from '../../components/playlists/useNamePrompts';
import { IconButton } from '../../components/ui/Button';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { useRunUndoableAction } from '../../hooks/useRunUndoableAction';
import { exportPlaylist } from '../../store/m3u/thunks';
import {
  deletePlaylist,
  renamePlaylist,
  restorePlaylist,
} from '../../store/playlists/thunks';

export function PlaylistMenuButton({ playlist }) {
  const navigation = useNavigation();
  const { showMenu, showToast } = useOverlay();
  const runAction = useRunAction();
  const runUndoableAction = useRunUndoableAction();
  const handleRename = useRenamePrompt('Rename playlist', playlist.name, name =>
    renamePlaylist({ playlistId: playlist.id, name }),
  );

  async function handleExport() {
    if ((await runAction(exportPlaylist(playlist.id))).result) {
      showToast('Playlist exported');
    }
  }

  async function handleDelete() {
    const action = deletePlaylist(playlist.id);
    if (await runUndoableAction(action, 'Playlist deleted', restorePlaylist)) {
      navigation.goBack();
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
