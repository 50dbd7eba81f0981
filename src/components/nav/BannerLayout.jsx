import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** Renders `children` below `banner`, with the safe-area frame and insets of the remaining area. */
export function BannerLayout({ banner, children }) {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const contentFrame = {
    ...frame,
    y: frame.y + bannerHeight,
    height: frame.height - bannerHeight,
  };
  const contentInsets = bannerHeight > 0 ? { ...insets, top: 0 } : insets;
  return (
    <>
      <View
        onLayout={({ nativeEvent }) =>
          setBannerHeight(nativeEvent.layout.height)
        }
        style={styles.banner}
      >
        {banner}
      </View>
      {/* KeyboardAvoidingView reads its offset on layout, so `marginTop` and `y` change together. */}
      <View style={[styles.content, { marginTop: bannerHeight }]}>
        <SafeAreaFrameContext value={contentFrame}>
          <SafeAreaInsetsContext value={contentInsets}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', top: 0, left: 0, right: 0 },
  content: { flex: 1 },
});
