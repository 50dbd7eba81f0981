import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { usePageLayout } from '../hooks/usePageLayout';
import { selectIsPlayerOpen } from '../store/playback/selectors';
import {
  recoveryNoticeDismissed,
  selectHasWriteError,
  selectRecoveredTime,
} from '../store/storage/storageSlice';
import { retrySave } from '../store/storage/thunks';
import { ThemeProvider, useTheme } from '../theme/ThemeContext';
import { CONTROL_MAX_FONT_SCALE, palettes } from '../theme/tokens';
import { formatDateTime } from '../utils/format';
import { Button } from './ui/Button';
import { Icon } from './ui/Icon';
import { Caption, Text } from './ui/Text';

// The banner does not scroll, so its font scale is limited and a keyboard hides `detail`.
function Banner({ icon, title, detail, buttonProps }) {
  const insets = useSafeAreaInsets();
  const { contentWidth } = usePageLayout();
  const theme = useTheme();
  const scheme = useSelector(selectIsPlayerOpen) ? 'dark' : theme.scheme;
  const isKeyboardVisible = useKeyboardHeight() > 0;
  useAnnouncement(`${title}. ${detail}`);
  return (
    <ThemeProvider scheme={scheme}>
      <View
        role="alert"
        aria-live="assertive"
        style={{
          backgroundColor: palettes[scheme].surface,
          paddingTop: insets.top,
        }}
      >
        <View style={[styles.content, { width: contentWidth }]}>
          <View style={styles.titleRow}>
            <Icon name={icon} size={20} />
            <Text
              variant="rowTitle"
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <Button
              {...buttonProps}
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            />
          </View>
          {!isKeyboardVisible && (
            <Caption maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
              {detail}
            </Caption>
          )}
        </View>
      </View>
    </ThemeProvider>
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
        icon="warning"
        title="Your latest changes aren’t saved"
        detail="Storage may be full. Free some space and try again before you close Verso."
        buttonProps={{
          variant: 'primary',
          label: 'Try again',
          onPress: () => dispatch(retrySave()),
        }}
      />
    );
  }
  return (
    recoveredTime !== null && (
      <Banner
        icon="clock"
        title="Your data was recovered"
        detail={`This is the automatic copy from ${formatDateTime(recoveredTime)}. If you have a newer backup, restore it in Settings.`}
        buttonProps={{
          label: 'OK',
          onPress: () => dispatch(recoveryNoticeDismissed()),
        }}
      />
    )
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', gap: 4, paddingVertical: 8 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
