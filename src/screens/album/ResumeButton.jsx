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
import { resumeAlbum } from '../../store/playback/thunks';
import { formatPosition } from '../../utils/format';

function BookmarkButton({ albumId, trackId, positionSec, style }) {
  const runAction = useRunAction();
  const track = useSelector(state => selectTrack(state, trackId));
  return (
    track?.missing === false && (
      <Button
        // The time comes first, so that only a long title is truncated.
        label={`Resume ${formatPosition(positionSec)} · ${track.title}`}
        numberOfLines={1}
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

export function ResumeButton(buttonProps) {
  const { albumId } = buttonProps;
  const bookmark = useSelector(state => selectBookmark(state, albumId));
  const isCurrentAlbum = useSelector(
    state => selectUnfinishedAlbumId(state) === albumId,
  );
  const isPlaying = useSelector(selectPlaybackStatus) === 'playing';
  if (isCurrentAlbum) {
    return !isPlaying && <CurrentAlbumButton {...buttonProps} />;
  }
  return bookmark !== null && <BookmarkButton {...buttonProps} {...bookmark} />;
}
