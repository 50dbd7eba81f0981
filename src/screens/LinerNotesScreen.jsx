import { useSelector } from 'react-redux';
import { FreshListenNotice } from '../components/library/FreshListenNotice';
import { PinGate } from '../components/lock/PinGate';
import { ActionBar } from '../components/nav/ActionBar';
import { DetailScreen } from '../components/nav/Screen';
import { Button, IconButton } from '../components/ui/Button';
import { Spinner } from '../components/ui/Spinner';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useRunAction } from '../hooks/useRunAction';
import { LOCKED } from '../store/lock/guards';
import { selectLinerNotes } from '../store/notes/linerNoteSelectors';
import { shareReview } from '../store/notes/thunks';
import { selectIsFreshListen } from '../store/ratings/listenSelectors';
import { LinerNotesPage } from './linerNotes/LinerNotesPage';

/** Params: `{ albumId }`. */
export function LinerNotesScreen({ navigation, route }) {
  const { albumId } = route.params;
  const runAction = useRunAction();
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
        <FreshListenNotice
          albumId={album.id}
          detail={`Your liner notes for ${album.title} come back when the album ends.`}
        />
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
