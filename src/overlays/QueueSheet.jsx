import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Sheet } from '../components/overlay/Sheet';
import { SheetList } from '../components/overlay/SheetList';
import {
  selectIsPlayerOpen,
  selectQueueIndex,
  selectQueueName,
  selectQueueTrackIds,
} from '../store/playback/selectors';
import { jumpToIndex } from '../store/playback/thunks';
import { QueueRow } from './player/QueueRow';

const MAX_FITTED_ROW_COUNT = 10;
const VISIBLE_EARLIER_ROW_COUNT = 4;

// A playlist can hold a track twice.
const getRowKey = (_trackId, index) => String(index);

/** The player's track list: jumps to a track, or rates it in place. */
export function QueueSheet({ onClose }) {
  const dispatch = useDispatch();
  const name = useSelector(selectQueueName);
  const trackIds = useSelector(selectQueueTrackIds);
  const currentIndex = useSelector(selectQueueIndex);
  const [initialIndex] = useState(
    Math.max(0, currentIndex - VISIBLE_EARLIER_ROW_COUNT),
  );
  const [expandedRow, setExpandedRow] = useState(null);
  const isFullHeight = trackIds.length > MAX_FITTED_ROW_COUNT;

  // Navigation minimises the player, and this sheet would cover the new screen.
  const isPlayerOpen = useSelector(selectIsPlayerOpen);
  useEffect(() => {
    if (!isPlayerOpen) {
      onClose();
    }
  }, [isPlayerOpen, onClose]);

  function renderRow(trackId, index, key) {
    const isExpanded =
      expandedRow?.index === index && expandedRow.trackId === trackId;
    return (
      <QueueRow
        key={key}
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
      {isFullHeight ? (
        <SheetList
          data={trackIds}
          initialScrollIndex={initialIndex}
          keyExtractor={getRowKey}
          renderItem={({ item, index }) => renderRow(item, index)}
        />
      ) : (
        trackIds.map((trackId, index) => renderRow(trackId, index, index))
      )}
    </Sheet>
  );
}
