import { useSelector } from 'react-redux';
import { IconButton } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { selectLoggedPlays } from '../../store/manualAlbums/selectors';
import { removeListen, restoreListen } from '../../store/manualAlbums/thunks';
import { formatDate } from '../../utils/format';

export function LoggedListens({ albumId }) {
  const runAction = useRunAction();
  const { showToast } = useOverlay();
  const plays = useSelector(state => selectLoggedPlays(state, albumId));

  async function handleRemovePress(playId) {
    const { isSuccess, result } = await runAction(removeListen(playId));
    if (isSuccess) {
      showToast('Listen removed', {
        label: 'Undo',
        onPress: () => runAction(restoreListen(result)),
      });
    }
  }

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
