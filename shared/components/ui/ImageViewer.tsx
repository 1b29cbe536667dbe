import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { createStyleHook, radii, spacing } from '@/shared/theme';

import { AppPressable } from './AppPressable';
import { Caption } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { Screen } from './Screen';

/** Every bundled question and instrument image has this shape. */
const IMAGE_ASPECT_RATIO = 3 / 2;
const MAX_ZOOM = 5;
const ZOOM_STEP = 1.6;

interface ImageProps {
  source: number;
  accessibilityLabel: string;
}

function ImageViewer({ source, accessibilityLabel, onClose }: ImageProps & { onClose(): void }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const zoom = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Keeps the image over the center of the viewport. Offsets are in unzoomed points. */
  function panBy(deltaX: number, deltaY: number) {
    'worklet';
    const maxOffsetX = (width / 2) * (1 - 1 / zoom.get());
    const maxOffsetY = maxOffsetX / IMAGE_ASPECT_RATIO;
    offsetX.set(clamp(offsetX.get() + deltaX / zoom.get(), -maxOffsetX, maxOffsetX));
    offsetY.set(clamp(offsetY.get() + deltaY / zoom.get(), -maxOffsetY, maxOffsetY));
  }

  function zoomBy(factor: number) {
    'worklet';
    zoom.set(clamp(zoom.get() * factor, 1, MAX_ZOOM));
    panBy(0, 0);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .withTestId('image-pinch')
      .onChange((event) => zoomBy(event.scaleChange)),
    Gesture.Pan().onChange((event) => panBy(event.changeX, event.changeY)),
  );
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: zoom.get() },
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
    ],
  }));

  const zoomButtons = (
    <Row justify="space-between">
      <IconButton
        isRepeatable
        icon={ZoomOut}
        label="Zoom out"
        onPress={() => zoomBy(1 / ZOOM_STEP)}
      />
      <Caption align="center">Pinch to zoom, drag to move</Caption>
      <IconButton isRepeatable icon={ZoomIn} label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
    </Row>
  );
  return (
    <Overlay onClose={onClose}>
      <Screen
        title="Picture"
        backIcon="close"
        onBack={onClose}
        isScrollable={false}
        footer={zoomButtons}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.viewport}>
            <Animated.View testID="zoomed-image" style={transformStyle}>
              <Image
                accessible
                accessibilityLabel={accessibilityLabel}
                source={source}
                allowDownscaling={false}
                style={styles.image}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </Screen>
    </Overlay>
  );
}

/** An image that opens a full-screen viewer with pinch-to-zoom. */
export function EnlargeableImage({ source, accessibilityLabel }: ImageProps) {
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <AppPressable
        aria-label={`${accessibilityLabel} Enlarge picture`}
        onPress={() => setIsViewerOpen(true)}
        style={styles.frame}
      >
        <Image source={source} alt="" style={styles.image} />
        <View style={styles.zoomHint}>
          <Icon icon={ZoomIn} size={16} />
        </View>
      </AppPressable>
      {isViewerOpen && (
        <ImageViewer
          source={source}
          accessibilityLabel={accessibilityLabel}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  image: {
    width: '100%',
    aspectRatio: IMAGE_ASPECT_RATIO,
    backgroundColor: colors.imageBackground,
  },
  zoomHint: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: 6,
    borderRadius: radii.small,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  viewport: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    marginHorizontal: -spacing.lg,
  },
}));
