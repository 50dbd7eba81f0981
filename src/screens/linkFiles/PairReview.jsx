import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { PageList } from '../../components/nav/PageScroll';
import { DetailScreen, ToolbarButton } from '../../components/nav/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useOverlay } from '../../hooks/useOverlay';
import { getTrackTitle } from '../../lib/library/overrides';
import { formatCount } from '../../utils/format';
import { NewTrackSheet } from './NewTrackSheet';
import { PairRow } from './PairRow';
import { ReviewHeader } from './ReviewHeader';
import { useLinkDraft } from './useLinkDraft';
import { useLinkFiles } from './useLinkFiles';

/** After a link it closes `routeCount` routes. */
export function PairReview({ albumId, trackId, newId, routeCount }) {
  const navigation = useNavigation();
  const linkFiles = useLinkFiles();
  const { openSheet } = useOverlay();
  const isAlbum = trackId === undefined;
  const draft = useLinkDraft(isAlbum, trackId ?? albumId, newId);
  // 'reviewing', 'linking' or 'linked'
  const [status, setStatus] = useState('reviewing');
  const { pairs, manualScore } = draft;
  const linkedText = draft.isManualAlbum
    ? 'album'
    : formatCount(pairs.length, 'track');

  useConfirmDiscard(
    draft.hasChangedPairs && status === 'reviewing',
    'The pairs you chose haven’t been linked.',
  );
  useEffect(() => {
    if (status === 'linked') {
      navigation.pop(routeCount);
    }
  }, [navigation, routeCount, status]);

  async function handleLinkPress() {
    setStatus('linking');
    const isSuccess = await linkFiles({
      pairs,
      manualScore,
      ...(isAlbum && { albumId, newAlbumId: newId }),
    });
    setStatus(isSuccess ? 'linked' : 'reviewing');
  }

  async function handleRowPress({ track, newTrack }) {
    const newTrackId = await openSheet(NewTrackSheet, {
      title: getTrackTitle(track),
      newTracks: draft.replacement.tracks,
      selectedId: newTrack?.id ?? null,
      pairedIds: new Set(pairs.map(pair => pair.newTrackId)),
    });
    if (newTrackId !== undefined) {
      draft.chooseNewTrack(track.id, newTrackId);
    }
  }

  if (status !== 'reviewing') {
    return <DetailScreen />;
  }
  return (
    <DetailScreen
      toolbar={
        <ToolbarButton
          icon="link"
          label={`Link ${linkedText}`}
          disabled={!draft.canLink || draft.unresolvedChoiceCount > 0}
          onPress={handleLinkPress}
        />
      }
    >
      <PageList
        data={draft.rows}
        renderItem={({ item: row }) => (
          <PairRow
            row={row}
            onPress={() => navigation.isFocused() && handleRowPress(row)}
            onRatingChange={rating => draft.chooseRating(row.id, rating)}
          />
        )}
        ListHeaderComponent={<ReviewHeader draft={draft} />}
        ListEmptyComponent={
          !draft.isManualAlbum && (
            <EmptyState
              icon="check"
              title="Nothing to link"
              message="The missing files are back on this device."
            />
          )
        }
      />
    </DetailScreen>
  );
}
