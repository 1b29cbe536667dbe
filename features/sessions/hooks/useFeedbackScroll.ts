import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/shared/theme';

/** The heading and the first lines of the explanation. */
const VISIBLE_FEEDBACK_HEIGHT = 130;

/** After an answer, scrolls just far enough to show that an explanation follows the options. */
export function useFeedbackScroll() {
  const { isLargeText } = useTheme();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const viewportHeight = useRef(0);
  const isScrollPending = useRef(false);

  return {
    scrollViewProps: {
      ref: scrollRef,
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => {
        viewportHeight.current = nativeEvent.layout.height;
      },
    },
    /** Large text would push the chosen option off the screen, so it does not scroll. */
    requestFeedbackScroll: () => {
      isScrollPending.current = !isLargeText;
    },
    handleFeedbackLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      const y = nativeEvent.layout.y + VISIBLE_FEEDBACK_HEIGHT - viewportHeight.current;
      if (isScrollPending.current && y > 0) {
        scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
      }
      isScrollPending.current = false;
    },
  };
}
