import { useContext, useDeferredValue, useMemo } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../components/ui/Icon';
import { TouchableRow } from '../../components/ui/Touchable';
import { useOverlay } from '../../hooks/useOverlay';
import { sizes } from '../../theme/tokens';
import { ReorderContext } from './ReorderableList';

// Below the scroll view's own threshold on both platforms, so this gesture activates first.
const ACTIVATION_DISTANCE = 4;

// No handler has this tag, so none can move the row while it settles.
const RELEASED_TAG = -1;

const HANDLE_ICON = <Icon name="drag" color="textSecondary" />;

function useDragGesture(index) {
  const { translation, activeGestureTag, startDrag, releaseDrag } =
    useContext(ReorderContext);
  // The list may recycle this handle during a drag, so only onStart reads `index`.
  return useMemo(
    () =>
      Gesture.Pan()
        .minDistance(ACTIVATION_DISTANCE)
        .onStart(({ handlerTag, translationY }) => {
          if (activeGestureTag.get() === null) {
            activeGestureTag.set(handlerTag);
            translation.set(translationY);
            scheduleOnRN(startDrag, index);
          }
        })
        .onUpdate(({ handlerTag, translationY }) => {
          if (activeGestureTag.get() === handlerTag) {
            translation.set(translationY);
          }
        })
        .onEnd(({ handlerTag, translationY }, isCompleted) => {
          if (activeGestureTag.get() === handlerTag) {
            activeGestureTag.set(RELEASED_TAG);
            scheduleOnRN(releaseDrag, isCompleted ? translationY : null);
          }
        }),
    [activeGestureTag, index, releaseDrag, startDrag, translation],
  );
}

function InteractiveHandle({ index, title, extraOptions = [] }) {
  const { showMenu } = useOverlay();
  const { items, activeGestureTag, onMove } = useContext(ReorderContext);
  const gesture = useDragGesture(index);

  function moveRow(toIndex) {
    onMove(items[index], toIndex);
    AccessibilityInfo.announceForAccessibility(
      `${title} is now ${toIndex + 1} of ${items.length}`,
    );
  }

  const moves = [
    { name: 'moveUp', label: 'Move up', icon: 'arrowUp', value: index - 1 },
    {
      name: 'moveDown',
      label: 'Move down',
      icon: 'arrowDown',
      value: index + 1,
    },
    { name: 'moveToTop', label: 'Move to top', icon: 'arrowUp', value: 0 },
    {
      name: 'moveToBottom',
      label: 'Move to bottom',
      icon: 'arrowDown',
      value: items.length - 1,
    },
  ].filter(({ value }) => value !== index && value in items);

  async function handlePress() {
    // A browser follows a mouse drag with a click.
    if (activeGestureTag.get() === null) {
      const toIndex = await showMenu({
        title,
        options: [...moves, ...extraOptions],
      });
      if (toIndex !== undefined) {
        moveRow(toIndex);
      }
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <TouchableRow
          aria-label={`Reorder ${title}, ${index + 1} of ${items.length}`}
          accessibilityActions={moves.map(({ name, label }) => ({
            name,
            label,
          }))}
          onAccessibilityAction={({ nativeEvent: { actionName } }) => {
            const move = moves.find(({ name }) => name === actionName);
            if (move !== undefined) {
              moveRow(move.value);
            }
          }}
          onPress={handlePress}
          style={styles.handle}
        >
          {HANDLE_ICON}
        </TouchableRow>
      </View>
    </GestureDetector>
  );
}

/**
 * Drags the row at `index`. A tap, or a screen reader, offers the moves by name; the
 * tap's menu ends with `extraOptions`.
 */
export function DragHandle(handleProps) {
  // The gestures of a new list attach in a background render.
  const isFirstRender = useDeferredValue(false, true);
  return isFirstRender ? (
    <View style={styles.staticHandle}>{HANDLE_ICON}</View>
  ) : (
    <InteractiveHandle {...handleProps} />
  );
}

const styles = StyleSheet.create({
  staticHandle: {
    width: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  handle: { flex: 1, width: sizes.touchTarget, justifyContent: 'flex-end' },
});
