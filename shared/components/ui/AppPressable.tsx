import { useId } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { isDoubleTap, type Press } from '@/shared/utils/doubleTap';

/** Shared by all controls, so that a double tap cannot confirm the dialog that it opens. */
let lastPress: Press | null = null;

function acceptPress(press: Press, isRepeatable = false): boolean {
  const isRepetition = isRepeatable && lastPress?.controlId === press.controlId;
  if (lastPress && !isRepetition && isDoubleTap(lastPress, press)) return false;
  lastPress = press;
  return true;
}

export interface AppPressableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Accepts rapid presses, as a stepper must. Otherwise a double tap acts once. */
  isRepeatable?: boolean;
}

export function AppPressable({
  onPress,
  style,
  isRepeatable,
  ...pressableProps
}: AppPressableProps) {
  const isMotionReduced = useReducedMotion();
  const controlId = useId();

  function handlePress(event?: GestureResponderEvent) {
    // The touch's own time, since a slow phone handles the second tap long after it happened.
    const { timestamp = performance.now(), pageX, pageY } = event?.nativeEvent ?? {};
    if (acceptPress({ controlId, timeMs: timestamp, x: pageX, y: pageY }, isRepeatable)) onPress();
  }

  const pressedStyle = isMotionReduced ? styles.dimmed : styles.scaled;
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  scaled: { transform: [{ scale: 0.97 }], opacity: 0.9 },
  dimmed: { opacity: 0.7 },
});
