import { Sheet } from '../../components/overlay/Sheet';
import { SheetList } from '../../components/overlay/SheetList';
import { Badge } from '../../components/ui/Badge';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { getTrackTitle } from '../../lib/library/overrides';
import { formatTrackDetails } from './formatTrackDetails';

const NO_TRACK_OPTION = {
  id: null,
  title: 'Don’t link',
  detail: 'It stays missing, with its rating and notes.',
};

/** Closes with the id of one of `newTracks`, or with null for none. */
export function NewTrackSheet({
  title,
  newTracks,
  selectedId,
  pairedIds,
  onClose,
}) {
  const options = newTracks.map(track => ({
    id: track.id,
    title: getTrackTitle(track),
    detail: formatTrackDetails(track),
  }));

  const renderOption = ({ item: { id, ...texts } }) => (
    <ListRow
      role="radio"
      aria-checked={id === selectedId}
      {...texts}
      numberOfLines={2}
      trailing={
        id === selectedId ? (
          <Icon name="check" size={18} />
        ) : (
          pairedIds.has(id) && <Badge label="In use" />
        )
      }
      onPress={() => onClose(id)}
    />
  );

  return (
    <Sheet title={`Link “${title}” to`} isFullHeight>
      <SheetList
        data={[NO_TRACK_OPTION, ...options]}
        renderItem={renderOption}
      />
    </Sheet>
  );
}
