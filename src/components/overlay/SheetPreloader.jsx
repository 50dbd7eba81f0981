import { StyleSheet } from 'react-native';
import { InertView } from '../ui/InertView';
import { Sheet } from './Sheet';
import { SheetContext } from './SheetContext';

const CLOSED_SHEET = { isOpen: false, isAutomatic: false, onClose() {} };

/** An empty, hidden sheet. The first sheet to mount evaluates the modules and worklets of all. */
export function SheetPreloader() {
  return (
    <InertView isInert style={styles.hidden}>
      <SheetContext value={CLOSED_SHEET}>
        <Sheet />
      </SheetContext>
    </InertView>
  );
}

const styles = StyleSheet.create({
  // With `display: 'none'` a phone creates no views for the gestures to attach to.
  hidden: {
    position: 'absolute',
    width: 0,
    height: 0,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
