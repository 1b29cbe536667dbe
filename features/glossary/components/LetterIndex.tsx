import { useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/shared/components/ui';
import { createStyleHook, radii, shadows, sizes, spacing } from '@/shared/theme';
import { clamp } from '@/shared/utils/clamp';

import { getLabelInterval, getLetterIndexAt } from '../utils/letterIndexLayout';

const MAX_LETTER_HEIGHT = 24;
const LABEL_SIZE = 18;
const PREVIEW_SIZE = 56;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LetterIndexProps {
  letters: readonly string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/**
 * One control for all letters: tap or drag it, or adjust it with a screen reader. On a short
 * screen, dots replace some labels, and every letter stays reachable.
 */
export function LetterIndex({ letters, selectedIndex, onSelect }: LetterIndexProps) {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const layout = { height, letterCount: letters.length };
  const labelInterval = getLabelInterval(layout);

  function handleTouch({ y }: { y: number }) {
    const index = getLetterIndexAt(y, layout);
    if (index === touchedIndex) return;
    setTouchedIndex(index);
    onSelect(index);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(clamp(selectedIndex + step, 0, letters.length - 1));
  }

  const gesture = Gesture.Pan()
    .withTestId('letter-index')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(handleTouch)
    .onUpdate(handleTouch)
    .onFinalize(() => setTouchedIndex(null));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Jump to letter"
        aria-valuetext={letters[selectedIndex]}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.control, { maxHeight: letters.length * MAX_LETTER_HEIGHT }]}
      >
        {letters.map((letter, index) => (
          <View key={letter} aria-hidden style={styles.cell}>
            {index % labelInterval === 0 ? (
              <AppText
                variant="tabLabel"
                weight="semibold"
                color="primary"
                align="center"
                style={styles.label}
              >
                {letter}
              </AppText>
            ) : (
              <View style={styles.dot} />
            )}
            {index === touchedIndex && (
              <View style={styles.preview}>
                <AppText variant="headline" color="onPrimary">
                  {letter}
                </AppText>
              </View>
            )}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  control: { flex: 1, width: sizes.touchTarget, userSelect: 'none' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  label: { position: 'absolute', width: LABEL_SIZE, height: LABEL_SIZE, lineHeight: LABEL_SIZE },
  dot: {
    width: 3,
    height: 3,
    borderRadius: radii.capsule,
    backgroundColor: colors.onSurfaceVariant,
  },
  preview: {
    position: 'absolute',
    right: sizes.touchTarget + spacing.sm,
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
