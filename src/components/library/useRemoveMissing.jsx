import { StyleSheet, View } from 'react-native';
import { useOverlay } from '../../hooks/useOverlay';
import {
  removeMissingTracks,
  previewRemoval,
} from '../../store/library/visibilityThunks';
import { formatInteger } from '../../utils/format';
import { useRunProtectedAction } from '../lock/useRunProtectedAction';
import { ListRow } from '../ui/ListRow';

const listRemovedRows = plan =>
  [
    ['Tracks', plan.tracks],
    ['Ratings', plan.tracks.filter(track => track.rating !== null)],
    ['Notes', plan.notes],
    [
      'Album score overrides',
      plan.albums.filter(album => album.manualScore !== null),
    ],
    ['Timeline entries', plan.timelineEvents],
    ['Plays', plan.playEvents],
    ['Playlist entries', plan.playlistItems],
    ['List entries', plan.albumListItems],
  ].filter(([, rows]) => rows.length > 0);

/**
 * Returns `({ title, trackIds }) => Promise`, which counts the dependent rows of these
 * missing tracks and removes them once the user confirms.
 */
export function useRemoveMissing() {
  const runProtectedAction = useRunProtectedAction();
  const { requestConfirmation, showToast } = useOverlay();

  return async ({ title, trackIds }) => {
    const { result: plan } = await runProtectedAction(previewRemoval(trackIds));
    const isConfirmed =
      plan !== undefined &&
      (await requestConfirmation({
        title: `Remove “${title}” for good?`,
        message: `Verso will forget ${plan.albums.length > 0 ? 'the album and ' : ''}everything below, even if the files come back. This can’t be undone.`,
        details: (
          <View style={styles.losses}>
            {listRemovedRows(plan).map(([label, rows]) => (
              <ListRow
                key={label}
                title={label}
                value={formatInteger(rows.length)}
              />
            ))}
          </View>
        ),
        confirmLabel: 'Remove for good',
      }));
    if (
      isConfirmed &&
      (await runProtectedAction(removeMissingTracks(trackIds))).isSuccess
    ) {
      showToast(`Removed “${title}”`);
    }
  };
}

const styles = StyleSheet.create({
  losses: { marginTop: 10 },
});
