import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme, type ColorName } from '@/shared/theme';
import { clamp } from '@/shared/utils/clamp';

import { Column } from './Layout';

const STROKE_WIDTH = 9;

type ProgressRingProps = PropsWithChildren<{
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
  size: number;
  accessibilityLabel: string;
}>;

export function ProgressRing({
  fraction,
  color,
  size,
  accessibilityLabel,
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    stroke: colors[color],
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <Column
      accessible
      role="img"
      aria-label={accessibilityLabel}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} strokeOpacity={0.2} />
        {fraction > 0 && (
          <Circle
            {...circleProps}
            strokeLinecap="round"
            strokeDasharray={[circumference * clamp(fraction, 0, 1), circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </Column>
  );
}
