import { useSelector } from 'react-redux';
import { useProgress } from '../../components/player/useProgress';
import { Button } from '../../components/ui/Button';
import { useRunAction } from '../../hooks/useRunAction';
import { useTrackMetadata } from '../../hooks/useTrackMetadata';
import {
  selectBookmark,
  selectCurrentTrackId,
  selectPlaybackStatus,
  selectUnfinishedAlbumId,
} from '../../store/playback/selectors';
import { resumeAlbum } from '../../store/playback/thunks';
import { formatPosition } from '../../utils/format';

function BookmarkButton({ albumId, trackId, positionSec, style }) {
  const runAction = useRunAction();
  const track = useTrackMetadata(trackId);
  return (
    track?.missing === false && (
      <Button
        label={`Resume ${formatPosition(positionSec)} · ${track.title}`}
        onPress={() => runAction(resumeAlbum(albumId))}
        style={style}
      />
    )
  );
}

function CurrentAlbumButton(buttonProps) {
  const trackId = useSelector(selectCurrentTrackId);
  const { positionSec } = useProgress();
  return (
    <BookmarkButton
      {...buttonProps}
      trackId={trackId}
      positionSec={positionSec}
    />
  );
}

/** Resumes an unfinished album that is not playing. */
export function ResumeButton(buttonProps) {
  const { albumId } = buttonProps;
  const bookmark = useSelector(state => selectBookmark(state, albumId));
  const isPlaying = useSelector(selectPlaybackStatus) === 'playing';
  const isCurrentAlbum = useSelector(
    state => selectUnfinishedAlbumId(state) === albumId,
  );
  if (isCurrentAlbum) {
    return !isPlaying && <CurrentAlbumButton {...buttonProps} />;
  }
  return bookmark !== null && <BookmarkButton {...buttonProps} {...bookmark} />;
}
