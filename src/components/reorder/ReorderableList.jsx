import { createContext, useCallback, useContext, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { PageList } from '../../components/nav/PageScroll';
import { durations } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { useRowDrag } from './useRowDrag';

const PREVIEW_PADDING = 10;

const SHIFT_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: durations.press,
};

/** What `DragHandle` needs from its list. */
export const ReorderContext = createContext(null);

const DragContext = createContext(null);

function getRowShift({ geometry: { fromIndex, rowHeight }, toIndex }, index) {
  if (index > fromIndex && index <= toIndex) {
    return -rowHeight;
  }
  return index < fromIndex && index >= toIndex ? rowHeight : 0;
}

// The shift is a style transition rather than a shared value, so that React removes
// it in the same commit that reorders the rows.
function ShiftedRow({ index, children }) {
  const drag = useContext(DragContext);
  return (
    <Animated.View
      collapsable={false}
      style={[
        drag && SHIFT_TRANSITION,
        drag?.geometry.fromIndex === index && styles.hidden,
        { transform: [{ translateY: drag ? getRowShift(drag, index) : 0 }] },
      ]}
    >
      {children}
    </Animated.View>
  );
}

// A copy of the dragged row, outside the list, which recycles the original.
function DragPreview({ top, translation, children }) {
  const { colors } = useTheme();
  const translationStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: translation.get() }],
  }));
  return (
    <Animated.View
      aria-hidden
      testID="drag-preview"
      style={[styles.previewFrame, { top }, translationStyle]}
    >
      <View
        style={[
          styles.preview,
          { backgroundColor: colors.surface, outlineColor: colors.border },
        ]}
      >
        {children}
      </View>
    </Animated.View>
  );
}

// The list is `children`, so a change of the drag re-renders only the row wrappers.
function DragLayer({ listRef, items, renderItem, onMove, children }) {
  const { drag, translation, activeGestureTag, startDrag, releaseDrag } =
    useRowDrag(listRef, items, onMove);
  const reorderApi = useMemo(
    () => ({
      items,
      translation,
      activeGestureTag,
      startDrag,
      releaseDrag,
      onMove,
    }),
    [activeGestureTag, items, onMove, releaseDrag, startDrag, translation],
  );
  return (
    <ReorderContext value={reorderApi}>
      <View style={styles.container}>
        <DragContext value={drag}>{children}</DragContext>
        {drag && (
          // It also keeps a second finger from scrolling or editing the list.
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <DragPreview top={drag.geometry.rowTop} translation={translation}>
              {renderItem({ item: drag.item, index: drag.geometry.fromIndex })}
            </DragPreview>
          </View>
        )}
      </View>
    </ReorderContext>
  );
}

/** A `PageList` of equally tall rows, each with a `DragHandle`. Calls `onMove(item, toIndex)`. */
export function ReorderableList({ data, renderItem, onMove, ...listProps }) {
  const listRef = useRef(null);
  const renderShiftedItem = useCallback(
    info => <ShiftedRow index={info.index}>{renderItem(info)}</ShiftedRow>,
    [renderItem],
  );
  return (
    <DragLayer
      listRef={listRef}
      items={data}
      renderItem={renderItem}
      onMove={onMove}
    >
      <PageList
        {...listProps}
        ref={listRef}
        data={data}
        renderItem={renderShiftedItem}
      />
    </DragLayer>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hidden: { opacity: 0 },
  previewFrame: {
    position: 'absolute',
    left: sizes.gutter - PREVIEW_PADDING,
    right: sizes.gutter - PREVIEW_PADDING,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  preview: {
    width: '100%',
    maxWidth: sizes.maxContentWidth + 2 * PREVIEW_PADDING,
    paddingHorizontal: PREVIEW_PADDING,
    borderRadius: radii.card,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
});
