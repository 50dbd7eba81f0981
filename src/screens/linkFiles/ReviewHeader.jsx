import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Artwork } from '../../components/library/Artwork';
import { PageTitle } from '../../components/nav/Screen';
import { Notice } from '../../components/ui/Notice';
import { Caption, Label, Text } from '../../components/ui/Text';
import { selectAlbum } from '../../store/library/entitySelectors';
import { formatCount, joinDetails, NOT_ON_DEVICE } from '../../utils/format';
import { COLUMN_GAP, ConflictChoice } from './PairRow';

function AlbumColumn({ label, albumId }) {
  const album = useSelector(state => selectAlbum(state, albumId));
  return (
    album && (
      <View style={styles.column}>
        <Label>{album.isManual ? NOT_ON_DEVICE : label}</Label>
        <View style={styles.artwork}>
          <Artwork
            artworkUri={album.artworkUri}
            title={album.title}
            size={72}
            isMissing={album.missing}
          />
        </View>
        <Text variant="rowValue" numberOfLines={2}>
          {album.title}
        </Text>
        <Caption numberOfLines={2}>
          {joinDetails(album.artistName, album.year)}
        </Caption>
      </View>
    )
  );
}

export function ReviewHeader({ draft }) {
  const { missing, replacement, unresolvedChoiceCount } = draft;
  const hasRows = draft.rows.length > 0;
  return (
    <>
      <PageTitle
        title={hasRows ? 'Check the pairs' : 'Check the albums'}
        description={`${hasRows ? 'Each pair becomes one track on the new album' : 'The two become one album'}, with the notes and plays of both. You can undo this in Review changes.`}
      />
      {draft.hasChoices && (
        <Notice
          role="status"
          icon={unresolvedChoiceCount > 0 ? 'warning' : 'check'}
          title={
            unresolvedChoiceCount > 0
              ? `${formatCount(unresolvedChoiceCount, 'choice')} to make`
              : 'Ready to link'
          }
          detail="Where you rated both versions, the rating you choose below is kept."
          style={styles.notice}
        />
      )}
      <View style={styles.columns}>
        <AlbumColumn label="Missing" albumId={missing.album?.id} />
        <AlbumColumn label="New" albumId={replacement.album?.id} />
      </View>
      {draft.hasScoreChoice && (
        <ConflictChoice
          label="Album score to keep"
          oldValue={missing.album.manualScore}
          newValue={replacement.album.manualScore}
          value={draft.manualScore}
          onChange={draft.setManualScore}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 10 },
  columns: { flexDirection: 'row', gap: COLUMN_GAP, paddingVertical: 16 },
  column: { flex: 1, gap: 1 },
  artwork: { marginVertical: 7 },
});
