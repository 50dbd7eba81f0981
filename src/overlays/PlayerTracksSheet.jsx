import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { UnlockForm } from '../components/lock/UnlockForm';
import { Sheet } from '../components/overlay/Sheet';
import {
  MAX_FITTED_ROW_COUNT,
  SheetList,
} from '../components/overlay/SheetList';
import { LOCKED } from '../store/lock/guards';
import {
  selectIsPlayerOpen,
  selectQueueIndex,
  selectQueueName,
  selectVisibleQueueTrackIds,
} from '../store/playback/selectors';
import { jumpToIndex } from '../store/playback/thunks';
import { QueueRow } from './player/QueueRow';

const VISIBLE_EARLIER_ROW_COUNT = 4;

// A playlist can hold a track twice.
const getRowKey = (_trackId, index) => String(index);

function TrackListSheet({ trackIds, onClose }) {
  const dispatch = useDispatch();
  const name = useSelector(selectQueueName);
  const currentIndex = useSelector(selectQueueIndex);
  const [initialIndex] = useState(
    Math.max(0, currentIndex - VISIBLE_EARLIER_ROW_COUNT),
  );
  const [expandedRow, setExpandedRow] = useState(null);
  const isFullHeight = trackIds.length > MAX_FITTED_ROW_COUNT;

  function renderRow({ item: trackId, index }) {
    const isExpanded =
      expandedRow?.index === index && expandedRow.trackId === trackId;
    return (
      <QueueRow
        trackId={trackId}
        index={index}
        isCurrent={index === currentIndex}
        isExpanded={isExpanded}
        onPress={() => {
          dispatch(jumpToIndex(index));
          onClose();
        }}
        onRatingPress={() =>
          setExpandedRow(isExpanded ? null : { index, trackId })
        }
      />
    );
  }

  return (
    <Sheet title={name} label="Track list" isFullHeight={isFullHeight}>
      <SheetList
        isVirtualized={isFullHeight}
        data={trackIds}
        initialScrollIndex={initialIndex}
        keyExtractor={getRowKey}
        renderItem={renderRow}
      />
    </Sheet>
  );
}

/** The player's track list: jumps to a track, or rates it in place. */
export function PlayerTracksSheet({ onClose }) {
  const trackIds = useSelector(selectVisibleQueueTrackIds);

  // Navigation minimises the player, and this sheet would cover the new screen.
  const isPlayerOpen = useSelector(selectIsPlayerOpen);
  useEffect(() => {
    if (!isPlayerOpen) {
      onClose();
    }
  }, [isPlayerOpen, onClose]);

  return trackIds === LOCKED ? (
    <Sheet label="Enter your PIN">
      <UnlockForm />
    </Sheet>
  ) : (
    <TrackListSheet trackIds={trackIds} onClose={onClose} />
  );
}
