import { useSelector } from 'react-redux';
import { Sheet } from '../components/overlay/Sheet';
import {
  MAX_FITTED_ROW_COUNT,
  SheetList,
} from '../components/overlay/SheetList';
import { MosaicThumbnail } from '../components/playlists/Mosaic';
import { useCreatePlaylist } from '../components/playlists/useNamePrompts';
import { Badge } from '../components/ui/Badge';
import { ListRow } from '../components/ui/ListRow';
import { Spinner } from '../components/ui/Spinner';
import { useOverlay } from '../hooks/useOverlay';
import { useRunAction } from '../hooks/useRunAction';
import { describeSummary } from '../lib/playlists/summary';
import {
  selectAbsentTrackIds,
  selectManualPlaylists,
  selectPlaylistSummary,
} from '../store/playlists/selectors';
import {
  addPlaylistTracks,
  removePlaylistItems,
} from '../store/playlists/thunks';
import { selectIsHydrated } from '../store/storage/storageSlice';
import { formatCount } from '../utils/format';

const MOSAIC_SIZE = 48;

function PickerRow({ playlist, trackIds, onSelect }) {
  const summary = useSelector(state => selectPlaylistSummary(state, playlist));
  const isAdded = useSelector(
    state => selectAbsentTrackIds(state, playlist.id, trackIds).length === 0,
  );
  return (
    <ListRow
      leading={
        <MosaicThumbnail
          albumIds={summary.albumIds}
          icon="list"
          size={MOSAIC_SIZE}
        />
      }
      title={playlist.name}
      detail={describeSummary(summary)}
      trailing={isAdded && <Badge label="Added" />}
      numberOfLines={1}
      onPress={() => onSelect(playlist)}
    />
  );
}

/** Adds `trackIds` to a manual playlist, or to a new one. */
export function PlaylistPickerSheet({ trackIds, onClose }) {
  const { showToast } = useOverlay();
  const runAction = useRunAction();
  const createPlaylist = useCreatePlaylist();
  const isHydrated = useSelector(selectIsHydrated);
  const playlists = useSelector(selectManualPlaylists);
  const isFullHeight = isHydrated && playlists.length > MAX_FITTED_ROW_COUNT;

  async function addTracks({ id: playlistId, name }) {
    const { isSuccess, result: itemIds } = await runAction(
      addPlaylistTracks({ playlistId, trackIds }),
    );
    if (isSuccess && itemIds.length === 0) {
      showToast(`Already in “${name}”`);
    } else if (isSuccess) {
      showToast(`Added ${formatCount(itemIds.length, 'track')} to “${name}”`, {
        label: 'Undo',
        onPress: () => runAction(removePlaylistItems(itemIds)),
      });
    }
  }

  async function handleSelect(existingPlaylist) {
    onClose();
    const playlist = existingPlaylist ?? (await createPlaylist());
    if (playlist !== null) {
      await addTracks(playlist);
    }
  }

  const renderRow = ({ item }) => (
    <PickerRow playlist={item} trackIds={trackIds} onSelect={handleSelect} />
  );

  return (
    <Sheet title="Add to playlist" isFullHeight={isFullHeight}>
      <ListRow
        leading={<MosaicThumbnail icon="add" size={MOSAIC_SIZE} />}
        title="New playlist"
        onPress={() => handleSelect(null)}
      />
      {isHydrated ? (
        <SheetList
          isVirtualized={isFullHeight}
          data={playlists}
          renderItem={renderRow}
        />
      ) : (
        <Spinner />
      )}
    </Sheet>
  );
}
