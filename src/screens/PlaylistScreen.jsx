import { useSelector } from 'react-redux';
import { MEDIA_ROW_MIN_HEIGHT } from '../components/library/MediaRows';
import { DetailScreen } from '../components/nav/Screen';
import { Spinner } from '../components/ui/Spinner';
import { useRunAction } from '../hooks/useRunAction';
import { playPlaylist } from '../store/playback/thunks';
import { selectPlaylist } from '../store/playlists/selectors';
import { selectIsHydrated } from '../store/storage/storageSlice';
import { sizes } from '../theme/tokens';
import { ManualTrackList } from './playlist/ManualTrackList';
import { useMosaicSize } from './playlist/PlaylistHeader';
import { PlaylistMenuButton } from './playlist/PlaylistMenuButton';
import { SmartTrackList } from './playlist/SmartTrackList';

// The toolbar, the titles and the button above the first track.
const MIN_CONTROLS_HEIGHT = 200;

export function PlaylistScreen({ route }) {
  const { playlistId } = route.params;
  const runAction = useRunAction();
  const mosaicSize = useMosaicSize();
  const isHydrated = useSelector(selectIsHydrated);
  // null during the exit transition after the playlist is deleted.
  const playlist = useSelector(state => selectPlaylist(state, playlistId));
  if (!isHydrated || playlist === null) {
    return <DetailScreen>{!isHydrated && <Spinner />}</DetailScreen>;
  }

  const playTracks = (tracks, startIndex) =>
    runAction(
      playPlaylist({
        playlistId,
        name: playlist.name,
        trackIds: tracks.map(track => track.id),
        startIndex,
      }),
    );
  const TrackList =
    playlist.type === 'smart' ? SmartTrackList : ManualTrackList;
  return (
    <DetailScreen
      title={playlist.name}
      titleOffset={mosaicSize + sizes.header}
      toolbar={<PlaylistMenuButton playlist={playlist} />}
    >
      <TrackList
        key={playlistId}
        playlist={playlist}
        minHeaderHeight={mosaicSize + MIN_CONTROLS_HEIGHT}
        minItemHeight={MEDIA_ROW_MIN_HEIGHT}
        onPlay={playTracks}
      />
    </DetailScreen>
  );
}
