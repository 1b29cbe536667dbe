import { useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const DOUBLE_TAP_INTERVAL_MS = 300;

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
  const lastPressMs = useRef(-Infinity);

  function handlePress() {
    const pressMs = performance.now();
    if (!isRepeatable && pressMs - lastPressMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressMs.current = pressMs;
    onPress();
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
