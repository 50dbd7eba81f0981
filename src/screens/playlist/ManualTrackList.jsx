import { useNavigation } from '@react-navigation/native';
import { useSelector, useStore } from 'react-redux';
import { DragHandle } from '../../components/reorder/DragHandle';
import { ReorderableList } from '../../components/reorder/ReorderableList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useRunAction } from '../../hooks/useRunAction';
import { useRunUndoableAction } from '../../hooks/useRunUndoableAction';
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
import { PlayableTrackRow } from './PlayableTrackRow';
import { PlaylistHeader } from './PlaylistHeader';

// It selects the summary itself, so that a rating does not render every row again.
function SummaryHeader({ playlist, onPlay }) {
  const summary = useSelector(state => selectPlaylistSummary(state, playlist));
  return (
    <PlaylistHeader playlist={playlist} summary={summary} onPlay={onPlay} />
  );
}

export function ManualTrackList({ playlist, onPlay, ...listProps }) {
  const navigation = useNavigation();
  const store = useStore();
  const runUndoableAction = useRunUndoableAction();
  const runAction = useRunAction();
  const items = useSelector(state => selectPlaylistItems(state, playlist.id));

  const playFromIndex = index =>
    onPlay(selectPlaylistTracks(store.getState(), playlist), index);

  const removeItem = itemId =>
    runUndoableAction(
      removePlaylistItems([itemId]),
      'Removed from playlist',
      restorePlaylistItems,
    );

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
      {...listProps}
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
