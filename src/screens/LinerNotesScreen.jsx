import { useSelector } from 'react-redux';
import { PinGate } from '../components/lock/PinGate';
import { ActionBar } from '../components/nav/ActionBar';
import { DetailScreen } from '../components/nav/Screen';
import { Button, IconButton } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { Spinner } from '../components/ui/Spinner';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { usePageLayout } from '../hooks/usePageLayout';
import { useRunAction } from '../hooks/useRunAction';
import { LOCKED } from '../store/lock/guards';
import { selectLinerNotes } from '../store/notes/linerNoteSelectors';
import { shareReview } from '../store/notes/thunks';
import { selectIsFreshListen } from '../store/ratings/listenSelectors';
import { freshListenEnded } from '../store/ratings/ratingsSlice';
import { LinerNotesPage } from './linerNotes/LinerNotesPage';

/** Params: `{ albumId }`. */
export function LinerNotesScreen({ navigation, route }) {
  const { albumId } = route.params;
  const runAction = useRunAction();
  const { gutter } = usePageLayout();
  const currentTime = useCurrentTime('day');
  const isFresh = useSelector(state => selectIsFreshListen(state, albumId));
  const linerNotes = useSelector(state =>
    selectLinerNotes(state, albumId, currentTime),
  );
  if (linerNotes === LOCKED || linerNotes === null) {
    return (
      <DetailScreen>{linerNotes ? <PinGate /> : <Spinner />}</DetailScreen>
    );
  }
  const { album } = linerNotes;
  if (isFresh) {
    return (
      <DetailScreen>
        <Notice
          icon="hide"
          title="You’re listening fresh"
          detail={`Your liner notes for ${album.title} come back when the album ends.`}
          style={{ marginHorizontal: gutter }}
        >
          <Button
            label="End fresh listen"
            onPress={() => runAction(freshListenEnded(album.id))}
          />
        </Notice>
      </DetailScreen>
    );
  }
  return (
    <DetailScreen
      title={album.title}
      toolbar={
        <IconButton
          icon="upload"
          label="Share"
          onPress={() => runAction(shareReview(linerNotes))}
        />
      }
    >
      <LinerNotesPage linerNotes={linerNotes} />
      <ActionBar>
        <Button
          variant="primary"
          label="Write about this album"
          onPress={() => navigation.navigate('Note', { albumId: album.id })}
        />
      </ActionBar>
    </DetailScreen>
  );
}
