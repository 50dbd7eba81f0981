import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useRunProtectedAction } from '../../components/lock/useRunProtectedAction';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { selectAlbum } from '../../store/library/entitySelectors';
import { selectIsComputedScoreOffered } from '../../store/ratingImport/selectors';
import { keepImportedScore } from '../../store/ratingImport/thunks';
import { overrideAlbumScore } from '../../store/ratings/thunks';
import { formatRating, formatScore } from '../../utils/format';

function OfferNotice({ albumId }) {
  const album = useSelector(state => selectAlbum(state, albumId));
  const runProtectedAction = useRunProtectedAction();
  const importedText = formatRating(album.score);
  const computedText = formatScore(album.computedScore);

  return (
    <Notice
      icon="check"
      title="Every track is rated"
      detail={`Your ratings give it ${computedText}, but it still shows the ${importedText} you imported.`}
      style={styles.notice}
    >
      <Button
        label="Use computed score"
        onPress={() =>
          runProtectedAction(overrideAlbumScore({ albumId, manualScore: null }))
        }
      />
      <Button
        variant="plain"
        label={`Keep ${importedText}`}
        onPress={() => runProtectedAction(keepImportedScore(album.id))}
      />
    </Notice>
  );
}

export function ImportedScoreOffer({ albumId }) {
  const isOffered = useSelector(state =>
    selectIsComputedScoreOffered(state, albumId),
  );
  return isOffered && <OfferNotice albumId={albumId} />;
}

const styles = StyleSheet.create({
  notice: { marginVertical: 8 },
});
