import { useSelector } from 'react-redux';
import { IconButton } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useRunUndoableAction } from '../../hooks/useRunUndoableAction';
import { selectLoggedPlays } from '../../store/manualAlbums/selectors';
import { removeListen, restoreListen } from '../../store/manualAlbums/thunks';
import { formatDate } from '../../utils/format';

export function LoggedListens({ albumId }) {
  const runUndoableAction = useRunUndoableAction();
  const plays = useSelector(state => selectLoggedPlays(state, albumId));

  const handleRemovePress = playId =>
    runUndoableAction(removeListen(playId), 'Listen removed', restoreListen);

  return (
    plays.length > 0 && (
      <Section title="Logged listens">
        {plays.map(({ id, at: timestamp }) => (
          <ListRow
            key={id}
            title={formatDate(timestamp)}
            trailing={
              <IconButton
                icon="trash"
                size={18}
                color="textSecondary"
                label={`Remove the listen of ${formatDate(timestamp)}`}
                onPress={() => handleRemovePress(id)}
              />
            }
          />
        ))}
      </Section>
    )
  );
}
