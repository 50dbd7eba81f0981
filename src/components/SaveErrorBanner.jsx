import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { selectHasWriteError } from '../store/storage/storageSlice';
import { retrySave } from '../store/storage/thunks';
import { sizes } from '../theme/tokens';
import { Button } from './ui/Button';
import { Notice } from './ui/Notice';

/** Stays above every screen for as long as changes exist only in memory. */
export function SaveErrorBanner() {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const hasWriteError = useSelector(selectHasWriteError);
  return (
    hasWriteError && (
      <Notice
        role="alert"
        aria-live="assertive"
        title="Your latest changes aren’t saved"
        detail="Storage may be full. Free some space and try again before you close Verso."
        style={[styles.banner, { marginTop: insets.top + sizes.barMargin }]}
      >
        <Button
          variant="primary"
          label="Try again"
          onPress={() => dispatch(retrySave())}
        />
      </Notice>
    )
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: sizes.barMargin },
});
