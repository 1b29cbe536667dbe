import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useDoubleTapGuard } from '@/shared/hooks/useDoubleTapGuard';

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
  const runOnce = useDoubleTapGuard();

  const pressedStyle = isMotionReduced ? styles.dimmed : styles.scaled;
  return (
    <Pressable
      role="button"
      onPress={() => (isRepeatable ? onPress() : runOnce(onPress))}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  scaled: { transform: [{ scale: 0.97 }], opacity: 0.9 },
  dimmed: { opacity: 0.7 },
});
