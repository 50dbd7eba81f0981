import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { PinGate } from '../../components/lock/PinGate';
import { PageList } from '../../components/nav/PageScroll';
import { useEvaluationTime } from '../../components/playlists/useEvaluationTime';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { LOCKED } from '../../store/lock/guards';
import { selectIsPlayerOpen } from '../../store/playback/selectors';
import {
  selectPlaylistSummary,
  selectPlaylistTracks,
} from '../../store/playlists/selectors';
import { PlayableTrackRow } from './PlayableTrackRow';
import { PlaylistHeader } from './PlaylistHeader';

/**
 * The tables as they were when the screen last opened, so that playing or rating a
 * track does not move or remove the rows under the player.
 */
function useTablesSnapshot() {
  const store = useStore();
  const [tables, setTables] = useState(store.getState().tables);
  const refreshTables = useCallback(() => {
    setTables(store.getState().tables);
  }, [store]);
  useFocusEffect(refreshTables);
  useAppStateChange(isActive => {
    if (isActive && !selectIsPlayerOpen(store.getState())) {
      refreshTables();
    }
  });
  return tables;
}

export function SmartTrackList({ playlist, onPlay, ...listProps }) {
  const tables = useTablesSnapshot();
  const time = useEvaluationTime();
  const tracks = useSelector(state =>
    selectPlaylistTracks({ ...state, tables }, playlist, time),
  );
  const summary = useSelector(state =>
    selectPlaylistSummary({ ...state, tables }, playlist, time),
  );
  if (tracks === LOCKED) {
    return <PinGate />;
  }

  return (
    <PageList
      {...listProps}
      data={tracks}
      renderItem={({ item, index }) => (
        <PlayableTrackRow
          trackId={item.id}
          onPlay={() => onPlay(tracks, index)}
        />
      )}
      ListHeaderComponent={
        <PlaylistHeader
          playlist={playlist}
          summary={summary}
          onPlay={() => onPlay(tracks, 0)}
        />
      }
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
