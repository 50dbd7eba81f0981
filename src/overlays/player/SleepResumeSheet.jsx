import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { MenuRows } from '../../components/overlay/MenuSheet';
import { Sheet } from '../../components/overlay/Sheet';
import { SheetActions } from '../../components/overlay/SheetButtons';
import { Button } from '../../components/ui/Button';
import { selectTrack } from '../../store/library/entitySelectors';
import {
  selectCurrentTrack,
  selectPlaybackStatus,
} from '../../store/playback/selectors';
import { getTrackPositionSec } from '../../store/playback/session';
import {
  resumeFromSleepOrigin,
  selectSleepOrigin,
} from '../../store/playback/sleepTimer';
import { resumeCurrentTrack } from '../../store/playback/thunks';
import { formatPosition, joinDetails } from '../../utils/format';

const describeLocation = (track, positionSec) =>
  joinDetails(formatPosition(positionSec), track?.title);

function createOptions({ dispatch, getState }, origin) {
  const state = getState();
  return [
    selectPlaybackStatus(state) !== 'ended' && {
      icon: 'play',
      label: 'Resume where it stopped',
      detail: describeLocation(
        selectCurrentTrack(state),
        getTrackPositionSec(dispatch),
      ),
      onPress: () => dispatch(resumeCurrentTrack()),
    },
    {
      icon: 'moon',
      label: 'Resume where the timer was set',
      detail: describeLocation(
        selectTrack(state, origin.trackId),
        origin.positionSec,
      ),
      onPress: () => dispatch(resumeFromSleepOrigin()),
    },
  ];
}

export function SleepResumeSheet({ origin, onClose }) {
  const store = useStore();
  const [options] = useState(() => createOptions(store, origin));
  // A headset or the lock screen can resume while the sheet is open.
  const isObsolete = useSelector(selectSleepOrigin) === null;
  useEffect(() => {
    if (isObsolete) {
      onClose();
    }
  }, [isObsolete, onClose]);

  return (
    <Sheet title="Sleep timer ended">
      <MenuRows options={options} onClose={onClose} />
      <SheetActions>
        <Button label="Not now" onPress={() => onClose()} />
      </SheetActions>
    </Sheet>
  );
}
