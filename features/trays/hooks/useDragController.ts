import { useCallback, useLayoutEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getAutoScrollVelocity,
  getDropIndex,
  getRowOffsets,
  moveItem,
  type RowHeights,
} from '../utils/sortableLayout';

/** Less than a scroll view's touch slop, so that a drag on a handle wins over scrolling. */
const ACTIVATION_DISTANCE = 2;

interface Drag {
  id: string;
  fromIndex: number;
  startTop: number;
  startScrollY: number;
  /** The pointer's distance from the top of the row. */
  grabY: number;
  translationY: number;
}

/** What a row needs. Its identity is stable for as long as `onMove` is. */
export interface DragController {
  order: SharedValue<readonly string[]>;
  offsets: DerivedValue<number[]>;
  drag: SharedValue<Drag | null>;
  draggedTop: SharedValue<number>;
  createGesture(id: string): PanGesture;
}

interface DragOptions {
  ids: readonly string[];
  heights: RowHeights;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Runs a drag on the UI thread, scrolls near the viewport's ends, and calls `onMove` on drop. */
export function useDragController({ ids, heights, onMove }: DragOptions) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollY = useSharedValue(0);
  const viewportHeight = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const listTop = useSharedValue(0);
  const order = useSharedValue(ids);
  const rowHeights = useSharedValue(heights);
  const drag = useSharedValue<Drag | null>(null);
  const draggedTop = useSharedValue(0);
  const offsets = useDerivedValue(() => getRowOffsets(order.get(), rowHeights.get()));

  useLayoutEffect(() => order.set(ids), [order, ids]);
  useLayoutEffect(() => rowHeights.set(heights), [rowHeights, heights]);

  const positionDraggedRow = useCallback(
    ({ id, startTop, startScrollY, translationY }: Drag) => {
      'worklet';
      const currentIds = order.get();
      const listHeight = offsets.get()[currentIds.length] ?? 0;
      const maxTop = listHeight - (rowHeights.get()[id] ?? 0);
      const top = clamp(startTop + translationY + scrollY.get() - startScrollY, 0, maxTop);
      draggedTop.set(top);
      const index = currentIds.indexOf(id);
      const dropIndex = getDropIndex(currentIds, rowHeights.get(), id, top);
      if (dropIndex !== index) order.set(moveItem(currentIds, index, dropIndex));
    },
    [draggedTop, offsets, order, rowHeights, scrollY],
  );

  const scrollNearEdge = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const activeDrag = drag.get();
      if (!activeDrag) return;
      const { startTop, startScrollY, grabY, translationY } = activeDrag;
      const pointerY = listTop.get() + startTop - startScrollY + grabY + translationY;
      const velocity = getAutoScrollVelocity(pointerY, translationY, viewportHeight.get());
      if (velocity === 0) return;
      const maxScrollY = Math.max(0, contentHeight.get() - viewportHeight.get());
      scrollY.set(clamp(scrollY.get() + velocity * (timeSincePreviousFrame ?? 0), 0, maxScrollY));
      scrollTo(scrollRef, 0, scrollY.get(), false);
      positionDraggedRow(activeDrag);
    },
    [contentHeight, drag, listTop, positionDraggedRow, scrollRef, scrollY, viewportHeight],
  );
  const { setActive: setAutoScrollActive } = useFrameCallback(scrollNearEdge, false);

  // During a drag `scrollNearEdge` owns `scrollY`; scroll events would lag behind it.
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    if (!drag.get()) scrollY.set(contentOffset.y);
  });

  const controller = useMemo((): DragController => {
    const createGesture = (id: string) =>
      Gesture.Pan()
        .withTestId(`drag-${id}`)
        .minDistance(ACTIVATION_DISTANCE)
        .onStart(({ y }) => {
          if (drag.get()) return;
          const fromIndex = order.get().indexOf(id);
          const startTop = offsets.get()[fromIndex] ?? 0;
          const startScrollY = scrollY.get();
          draggedTop.set(startTop);
          drag.set({ id, fromIndex, startTop, startScrollY, grabY: y, translationY: 0 });
          scheduleOnRN(setAutoScrollActive, true);
        })
        .onUpdate(({ translationY }) => {
          const activeDrag = drag.get();
          if (activeDrag?.id !== id) return;
          const movedDrag = { ...activeDrag, translationY };
          drag.set(movedDrag);
          positionDraggedRow(movedDrag);
        })
        .onEnd((_event, isCompleted) => {
          const activeDrag = drag.get();
          if (activeDrag?.id !== id) return;
          const { fromIndex } = activeDrag;
          const toIndex = order.get().indexOf(id);
          drag.set(null);
          scheduleOnRN(setAutoScrollActive, false);
          if (!isCompleted) order.set(moveItem(order.get(), toIndex, fromIndex));
          else if (toIndex !== fromIndex) scheduleOnRN(onMove, fromIndex, toIndex);
        });
    return { order, offsets, drag, draggedTop, createGesture };
  }, [drag, draggedTop, offsets, onMove, order, positionDraggedRow, scrollY, setAutoScrollActive]);

  return { controller, scrollRef, handleScroll, viewportHeight, contentHeight, listTop };
}
