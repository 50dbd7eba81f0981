import dayjs from 'dayjs';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { IconButton } from '../../components/ui/Button';
import { useOverlay } from '../../hooks/useOverlay';
import { sleepTimerCanceled } from '../../store/playback/playbackSlice';
import { selectPlaybackStatus } from '../../store/playback/selectors';
import {
  refreshSleepTimer,
  selectSleepTimer,
  SLEEP_DURATIONS_MIN,
  startSleepTimer,
} from '../../store/playback/sleepTimer';

/** When the running timer stops the music, or undefined without one. */
export function selectSleepTimerText(state) {
  const timer = selectSleepTimer(state);
  if (timer === null) {
    return undefined;
  }
  return timer.endTime === null
    ? 'Stops after this track'
    : `Stops at ${dayjs(timer.endTime).format('HH:mm')}`;
}

export function SleepTimerButton() {
  const store = useStore();
  const dispatch = useDispatch();
  const { showMenu } = useOverlay();
  const timerText = useSelector(selectSleepTimerText);
  const hasEnded = useSelector(
    state => selectPlaybackStatus(state) === 'ended',
  );

  const createOption = durationMin => ({
    label:
      durationMin === null ? 'End of this track' : `${durationMin} minutes`,
    onPress: () => dispatch(startSleepTimer(durationMin)),
  });

  function openMenu() {
    dispatch(refreshSleepTimer());
    const detail = selectSleepTimerText(store.getState());
    showMenu({
      title: 'Sleep timer',
      options: [
        ...[...SLEEP_DURATIONS_MIN, null].map(createOption),
        detail && {
          label: 'Turn off',
          detail,
          onPress: () => dispatch(sleepTimerCanceled()),
        },
      ],
    });
  }

  return (
    <IconButton
      icon="moon"
      label="Sleep timer"
      accessibilityHint={timerText}
      disabled={hasEnded}
      onPress={openMenu}
    />
  );
}
