import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/shared/components/ui';
import { createStyleHook, radii, shadows, sizes, spacing } from '@/shared/theme';

import type { DragController } from '../hooks/useDragController';

const SHIFT_DURATION_MS = 160;
const GRIP_WIDTH = 28;

export interface RowPosition {
  index: number;
  rowCount: number;
  /** Moves a row and announces its new position. */
  moveRow: (fromIndex: number, toIndex: number) => void;
}

/** The moves that are possible from `index`, for those who cannot drag. */
export function getMoveActions({ index, rowCount }: Omit<RowPosition, 'moveRow'>) {
  const upActions = [
    { name: 'moveUp', label: 'Move up', toIndex: index - 1 },
    { name: 'moveToTop', label: 'Move to top', toIndex: 0 },
  ];
  const downActions = [
    { name: 'moveDown', label: 'Move down', toIndex: index + 1 },
    { name: 'moveToBottom', label: 'Move to bottom', toIndex: rowCount - 1 },
  ];
  return [...(index > 0 ? upActions : []), ...(index < rowCount - 1 ? downActions : [])];
}

interface SortableRowProps extends RowPosition {
  id: string;
  label: string;
  controller: DragController;
  onMeasure: (id: string, height: number) => void;
}

/** Positioned by a transform alone, so that the commit that follows a drop moves nothing. */
export function SortableRow(props: PropsWithChildren<SortableRowProps>) {
  const { id, label, index, rowCount, moveRow, controller, onMeasure, children } = props;
  const styles = useStyles();
  const { order, offsets, drag, draggedTop } = controller;
  const gesture = useMemo(() => controller.createGesture(id), [controller, id]);
  const top = useSharedValue<number | null>(null);
  const isLifted = useSharedValue(false);

  useAnimatedReaction(
    () => {
      const slotIndex = order.get().indexOf(id);
      const isDragged = drag.get()?.id === id;
      const targetTop = isDragged ? draggedTop.get() : offsets.get()[slotIndex];
      return { slotIndex, isDragged, targetTop };
    },
    ({ slotIndex, isDragged, targetTop }, previous) => {
      isLifted.set(isDragged);
      if (targetTop === undefined || targetTop === previous?.targetTop) return;
      const isShift =
        !isDragged &&
        previous?.targetTop !== undefined &&
        (previous.isDragged || previous.slotIndex !== slotIndex);
      top.set(isShift ? withTiming(targetTop, { duration: SHIFT_DURATION_MS }) : targetTop);
    },
  );
  const positionStyle = useAnimatedStyle(() => ({
    opacity: top.get() === null ? 0 : 1,
    zIndex: isLifted.get() ? 1 : 0,
    transform: [{ translateY: top.get() ?? 0 }],
  }));
  const liftStyle = useAnimatedStyle(() => ({ opacity: isLifted.get() ? 1 : 0 }));

  const moveActions = getMoveActions({ index, rowCount });
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onMeasure(id, nativeEvent.layout.height)}
      style={[styles.row, positionStyle]}
    >
      {index > 0 && <View style={styles.divider} />}
      <Animated.View style={[styles.liftedBackground, liftStyle]} />
      {children}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="button"
          aria-label={`Reorder ${label}, position ${index + 1} of ${rowCount}`}
          accessibilityHint="Drag, or use the move actions."
          accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) => {
            const action = moveActions.find(({ name }) => name === nativeEvent.actionName);
            if (action) moveRow(index, action.toIndex);
          }}
          style={styles.handle}
        >
          <Icon icon={GripVertical} color="onSurfaceVariant" size={18} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const FILL_HEIGHT = { position: 'absolute', top: 0, bottom: 0, left: 0 } as const;

const useStyles = createStyleHook(({ colors }) => ({
  row: { position: 'absolute', top: 0, left: 0, right: 0, paddingLeft: GRIP_WIDTH },
  divider: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: 1,
    backgroundColor: colors.outline,
  },
  liftedBackground: {
    ...FILL_HEIGHT,
    right: 0,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  // Wider than the grip: it overlaps the start of the row's picture.
  handle: { ...FILL_HEIGHT, width: sizes.touchTarget, justifyContent: 'center', paddingLeft: 6 },
}));
