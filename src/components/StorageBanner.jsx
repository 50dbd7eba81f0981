import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import {
  recoveryNoticeDismissed,
  selectHasWriteError,
  selectRecoveredTime,
} from '../store/storage/storageSlice';
import { retrySave } from '../store/storage/thunks';
import { sizes } from '../theme/tokens';
import { formatDateTime } from '../utils/format';
import { Button } from './ui/Button';
import { Notice } from './ui/Notice';

function Banner(noticeProps) {
  const insets = useSafeAreaInsets();
  return (
    <Notice
      {...noticeProps}
      role="alert"
      aria-live="assertive"
      style={[styles.banner, { marginTop: insets.top + sizes.barMargin }]}
    />
  );
}

/** Stays above every screen while changes exist only in memory, and after a recovery. */
export function StorageBanner() {
  const dispatch = useDispatch();
  const hasWriteError = useSelector(selectHasWriteError);
  const recoveredTime = useSelector(selectRecoveredTime);
  if (hasWriteError) {
    return (
      <Banner
        title="Your latest changes aren’t saved"
        detail="Storage may be full. Free some space and try again before you close Verso."
      >
        <Button
          variant="primary"
          label="Try again"
          onPress={() => dispatch(retrySave())}
        />
      </Banner>
    );
  }
  return (
    recoveredTime !== null && (
      <Banner
        icon="clock"
        title="Your data was recovered"
        detail={`This is the automatic copy from ${formatDateTime(recoveredTime)}. If you have a newer backup, restore it in Settings.`}
      >
        <Button
          label="OK"
          onPress={() => dispatch(recoveryNoticeDismissed())}
        />
      </Banner>
    )
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: sizes.barMargin },
});
