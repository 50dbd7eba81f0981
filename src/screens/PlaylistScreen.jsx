import { useSelector } from 'react-redux';
import { PinGate } from '../components/lock/PinGate';
import { DetailScreen } from '../components/nav/Screen';
import { useEvaluationTime } from '../components/playlists/useEvaluationTime';
import { Spinner } from '../components/ui/ProgressBar';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useRunAction } from '../hooks/useRunAction';
import { LOCKED } from '../store/lock/guards';
import { playPlaylist } from '../store/playback/thunks';
import {
  selectPlaylist,
  selectPlaylistSummary,
  selectPlaylistTracks,
} from '../store/playlists/selectors';
import { selectIsHydrated } from '../store/storage/storageSlice';
import { PlaylistHeader } from './playlist/PlaylistHeader';
import { PlaylistMenuButton } from './playlist/PlaylistMenuButton';
import { ManualTrackList, SmartTrackList } from './playlist/TrackLists';

function PlaylistContent({ playlist }) {
  const runAction = useRunAction();
  const time = useEvaluationTime();
  const tracks = useFocusedSelector(state =>
    selectPlaylistTracks(state, playlist, time),
  );
  const summary = useFocusedSelector(state =>
    selectPlaylistSummary(state, playlist, time),
  );
  if (tracks === LOCKED) {
    return <PinGate />;
  }

  const playFromIndex = startIndex =>
    runAction(
      playPlaylist({
        playlistId: playlist.id,
        name: playlist.name,
        trackIds: tracks.map(track => track.id),
        startIndex,
      }),
    );
  const header = (
    <PlaylistHeader
      playlist={playlist}
      summary={summary}
      onPlay={() => playFromIndex(0)}
    />
  );
  return playlist.type === 'smart' ? (
    <SmartTrackList tracks={tracks} header={header} onPlay={playFromIndex} />
  ) : (
    <ManualTrackList
      playlistId={playlist.id}
      header={header}
      onPlay={playFromIndex}
    />
  );
}

export function PlaylistScreen({ route }) {
  const isHydrated = useSelector(selectIsHydrated);
  // null while the screen of a deleted playlist slides away.
  const playlist = useSelector(state =>
    selectPlaylist(state, route.params.playlistId),
  );
  return (
    <DetailScreen
      toolbar={playlist && <PlaylistMenuButton playlist={playlist} />}
    >
      {!isHydrated && <Spinner />}
      {isHydrated && playlist && (
        <PlaylistContent key={playlist.id} playlist={playlist} />
      )}
    </DetailScreen>
  );
}
