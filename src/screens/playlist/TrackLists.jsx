import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { PageList } from '../../components/nav/PageScroll';
import { useOverlay } from '../../components/overlay/OverlayContext';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useRunAction } from '../../hooks/useRunAction';
import { selectPlaylistItems } from '../../store/playlists/selectors';
import {
  movePlaylistItem,
  removePlaylistItems,
  restorePlaylistItems,
} from '../../store/playlists/thunks';
import { DragHandle } from './DragHandle';
import { PlayableTrackRow } from './PlayableTrackRow';
import { ReorderableList } from './ReorderableList';

export function SmartTrackList({ tracks, header, onPlay }) {
  return (
    <PageList
      data={tracks}
      renderItem={({ item, index }) => (
        <PlayableTrackRow trackId={item.id} onPlay={() => onPlay(index)} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="filter"
          title="No tracks match yet"
          message="They appear here as you listen, rate and write. You can also loosen the rules."
        />
      }
    />
  );
}

export function ManualTrackList({ playlistId, header, onPlay }) {
  const navigation = useNavigation();
  const { showToast } = useOverlay();
  const runAction = useRunAction();
  const items = useSelector(state => selectPlaylistItems(state, playlistId));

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
      onPlay={() => onPlay(index)}
    />
  );

  return (
    <ReorderableList
      data={items}
      renderItem={renderItem}
      onMove={(item, toIndex) =>
        runAction(movePlaylistItem({ itemId: item.id, toIndex }))
      }
      ListHeaderComponent={header}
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
