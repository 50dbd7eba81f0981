import { useNavigation } from '@react-navigation/native';
import { useSelector, useStore } from 'react-redux';
import { useOverlay } from '../../components/overlay/OverlayContext';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useRunAction } from '../../hooks/useRunAction';
import {
  selectPlaylistItems,
  selectPlaylistSummary,
  selectPlaylistTracks,
} from '../../store/playlists/selectors';
import {
  movePlaylistItem,
  removePlaylistItems,
  restorePlaylistItems,
} from '../../store/playlists/thunks';
import { DragHandle } from './DragHandle';
import { PlayableTrackRow } from './PlayableTrackRow';
import { PlaylistHeader } from './PlaylistHeader';
import { ReorderableList } from './ReorderableList';

// It selects the summary itself, so that a rating does not render every row again.
function SummaryHeader({ playlist, onPlay }) {
  const summary = useSelector(state => selectPlaylistSummary(state, playlist));
  return (
    <PlaylistHeader playlist={playlist} summary={summary} onPlay={onPlay} />
  );
}

export function ManualTrackList({ playlist, onPlay }) {
  const navigation = useNavigation();
  const store = useStore();
  const { showToast } = useOverlay();
  const runAction = useRunAction();
  const items = useSelector(state => selectPlaylistItems(state, playlist.id));

  const playFromIndex = index =>
    onPlay(selectPlaylistTracks(store.getState(), playlist), index);

  async function removeItem(itemId) {
    const { isSuccess, result } = await runAction(
      removePlaylistItems([itemId]),
    );
    if (isSuccess) {
      showToast('Removed from playlist', {
        label: 'Undo',
        onPress: () => runAction(restorePlaylistItems(result)),
      });
    }
  }

  const renderItem = ({ item, index }) => (
    <PlayableTrackRow
      trackId={item.trackId}
      extraOptions={[
        {
          icon: 'remove',
          label: 'Remove from playlist',
          onPress: () => removeItem(item.id),
        },
      ]}
      renderTrailing={track =>
        items.length > 1 && <DragHandle index={index} title={track.title} />
      }
      onPlay={() => playFromIndex(index)}
    />
  );

  return (
    <ReorderableList
      data={items}
      renderItem={renderItem}
      onMove={(item, toIndex) =>
        runAction(movePlaylistItem({ itemId: item.id, toIndex }))
      }
      ListHeaderComponent={
        <SummaryHeader playlist={playlist} onPlay={() => playFromIndex(0)} />
      }
      ListEmptyComponent={
        <EmptyState
          icon="listAdd"
          title="Nothing here yet"
          message="Choose “Add to playlist” in the menu of any track or album."
        >
          <Button
            variant="primary"
            icon="search"
            label="Find music"
            onPress={() => navigation.navigate('Search')}
          />
        </EmptyState>
      }
    />
  );
}
