import { useEffect, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { OverlayContext, useOverlay } from '../../hooks/useOverlay';
import { selectIsLocked } from '../../store/lock/lockSlice';
import { memoizeByIdentity } from '../../utils/collections';
import { DetailScreen } from '../nav/Screen';
import { createSheetShortcuts } from '../overlay/createSheetShortcuts';
import { InertView } from '../ui/InertView';
import { PinGate } from './PinGate';

// Sheets render outside the route that opened them, so each needs its own cover.
const withLockCover = memoizeByIdentity(
  SheetComponent =>
    function CoveredSheet(props) {
      return (
        <LockCover>
          <SheetComponent {...props} />
        </LockCover>
      );
    },
);

function createCoveredOverlay(overlay, store) {
  const openSheet = (SheetComponent, props) =>
    overlay.openSheet(withLockCover(SheetComponent), props);
  const shortcuts = createSheetShortcuts(openSheet);
  return {
    ...overlay,
    openSheet,
    ...shortcuts,
    // A hidden form must still be able to ask before Back discards its changes.
    requestConfirmation: props =>
      selectIsLocked(store.getState())
        ? overlay.requestConfirmation(props)
        : shortcuts.requestConfirmation(props),
  };
}

function LockedScreen() {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <View style={StyleSheet.absoluteFill}>
      <DetailScreen>
        <PinGate />
      </DetailScreen>
    </View>
  );
}

/** While locked, hides `children` and the sheets they open without unmounting them. */
function LockCover({ children }) {
  const store = useStore();
  const overlay = useOverlay();
  const isLocked = useSelector(selectIsLocked);
  const coveredOverlay = useMemo(
    () => createCoveredOverlay(overlay, store),
    [overlay, store],
  );
  return (
    <>
      <InertView
        isInert={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        <OverlayContext value={coveredOverlay}>{children}</OverlayContext>
      </InertView>
      {isLocked && <LockedScreen />}
    </>
  );
}

/**
 * Covers a protected route with the PIN entry. `children` mount at the first unlock
 * and then stay mounted, so that typed text survives an expiry.
 */
export function LockBoundary({ children }) {
  const store = useStore();
  const { dismissAll } = useOverlay();
  const isLocked = useSelector(selectIsLocked);
  const [wasUnlocked, setWasUnlocked] = useState(!isLocked);
  if (!isLocked && !wasUnlocked) {
    setWasUnlocked(true);
  }

  // Hidden sheets would otherwise keep their covers over the previous route.
  useEffect(
    () => () => {
      if (selectIsLocked(store.getState())) {
        dismissAll();
      }
    },
    [dismissAll, store],
  );

  return <LockCover>{wasUnlocked && children}</LockCover>;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would reset the layout of lists and sheets. Phones use the
  // opacity; `visibility` is for the browser.
  hidden: { opacity: 0, pointerEvents: 'none', visibility: 'hidden' },
});
