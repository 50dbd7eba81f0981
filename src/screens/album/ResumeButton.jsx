import { useSelector } from 'react-redux';
import { useProgress } from '../../components/player/useProgress';
import { Button } from '../../components/ui/Button';
import { useRunAction } from '../../hooks/useRunAction';
import { selectTrack } from '../../store/library/entitySelectors';
import {
  selectBookmark,
  selectCurrentTrackId,
  selectPlaybackStatus,
  selectUnfinishedAlbumId,
} from '../../store/playback/selectors';
import { resumeAlbum, togglePlayback } from '../../store/playback/thunks';
import { formatPosition } from '../../utils/format';

function BookmarkButton({ albumId, trackId, positionSec, isPlaying, style }) {
  const runAction = useRunAction();
  const track = useSelector(state => selectTrack(state, trackId));
  if (track?.missing !== false) {
    return null;
  }
  return isPlaying ? (
    <Button
      icon="pause"
      label="Pause"
      onPress={() => runAction(togglePlayback())}
      style={style}
    />
  ) : (
    <Button
      // The time comes first, so that only a long title is truncated.
      label={`Resume ${formatPosition(positionSec)} · ${track.title}`}
      numberOfLines={1}
      onPress={() => runAction(resumeAlbum(albumId))}
      style={style}
    />
  );
}

function CurrentAlbumButton(buttonProps) {
  const trackId = useSelector(selectCurrentTrackId);
  const isPlaying = useSelector(selectPlaybackStatus) === 'playing';
  const { positionSec } = useProgress();
  return (
    <BookmarkButton
      {...buttonProps}
      trackId={trackId}
      positionSec={positionSec}
      isPlaying={isPlaying}
    />
  );
}

/** Resumes an unfinished album, or pauses it while it plays. */
export function ResumeButton(buttonProps) {
  const { albumId } = buttonProps;
  const bookmark = useSelector(state => selectBookmark(state, albumId));
  const isCurrentAlbum = useSelector(
    state => selectUnfinishedAlbumId(state) === albumId,
  );
  if (isCurrentAlbum) {
    return <CurrentAlbumButton {...buttonProps} />;
  }
  return bookmark !== null && <BookmarkButton {...buttonProps} {...bookmark} />;
}
