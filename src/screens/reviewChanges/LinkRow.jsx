import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { getAlbumTitle, getTrackTitle } from '../../lib/library/overrides';
import { undoLink } from '../../store/link/thunks';
import { formatCount, formatDate, joinDetails } from '../../utils/format';

export function LinkRow({ link: { id, linkedAt, album, newAlbum, pairs } }) {
  const runAction = useRunAction();
  const { showToast } = useOverlay();
  const [title, newTitle] =
    pairs.length !== 1 || album.manualAlbum
      ? [album, newAlbum].map(getAlbumTitle)
      : [pairs[0].track, pairs[0].newTrack].map(getTrackTitle);

  async function handleUndoPress() {
    if ((await runAction(undoLink(id))).isSuccess) {
      showToast('Link undone');
    }
  }

  return (
    <ListRow
      title={title === newTitle ? title : `${title} → ${newTitle}`}
      detail={joinDetails(
        pairs.length > 0 && formatCount(pairs.length, 'track'),
        formatDate(linkedAt),
      )}
      numberOfLines={2}
      trailing={
        <Button
          label="Undo link"
          aria-label={`Undo link of ${title}`}
          onPress={handleUndoPress}
        />
      }
    />
  );
}
