import { useSelector } from 'react-redux';
import { TrackRow } from '../../components/library/MediaRows';
import { ListRow } from '../../components/ui/ListRow';
import { useOverlay } from '../../hooks/useOverlay';
import { getFileStem } from '../../lib/scan/paths';
import { selectMergedTrackId } from '../../store/scan/scanSlice';
import { formatInteger, formatPosition, joinDetails } from '../../utils/format';
import { CandidateSheet } from '../ratingImport/CandidateSheet';

/** A record of `planPlaylist`. A tap offers its candidates. */
export function EntryRow({ record, onChoose }) {
  const { openSheet } = useOverlay();
  const { id, entry, candidateIds } = record;
  const trackId = useSelector(state =>
    selectMergedTrackId(state, record.trackId),
  );
  const { lineNumber, path, durationSec } = entry;
  const title = entry.label || getFileStem(path);

  async function handlePress() {
    const chosenId = await openSheet(CandidateSheet, {
      record: {
        entry: { title, durationSec },
        entity: 'track',
        rating: null,
        candidateIds,
      },
    });
    if (chosenId !== undefined) {
      onChoose(id, chosenId);
    }
  }

  return trackId === null ? (
    <ListRow
      title={title}
      detail={joinDetails(
        `Line ${formatInteger(lineNumber)}`,
        path.split('/').slice(-2).join('/'),
      )}
      value={durationSec > 0 ? formatPosition(durationSec) : undefined}
      numberOfLines={2}
      hasChevron={candidateIds.length > 0}
      onPress={candidateIds.length > 0 ? handlePress : undefined}
    />
  ) : (
    <TrackRow trackId={trackId} trailing={null} onPress={handlePress} />
  );
}
