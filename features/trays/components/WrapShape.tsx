import { G, Polygon as SvgPolygon } from 'react-native-svg';

import { useTheme } from '@/shared/theme';

import type { Flap, Polygon } from '../utils/foldGeometry';

export function formatPoints(polygon: Polygon): string {
  return polygon.map(({ x, y }) => `${x},${y}`).join(' ');
}

interface WrapLayerProps {
  polygon: Polygon;
  strokeWidth: number;
  /** The opacity, from 0 to 1, of the wrap's color over its opaque base. */
  tintOpacity?: number;
}

export function WrapLayer({ polygon, strokeWidth, tintOpacity = 0 }: WrapLayerProps) {
  const { colors } = useTheme();
  const points = formatPoints(polygon);
  return (
    <G>
      <SvgPolygon points={points} fill={colors.selectionContainer} />
      <SvgPolygon
        points={points}
        fill={colors.selection}
        fillOpacity={tintOpacity}
        stroke={colors.selection}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
      />
    </G>
  );
}

/** The top flap is tinted more than those under it. */
export function WrapFlaps({ flaps, strokeWidth }: { flaps: Flap[]; strokeWidth: number }) {
  return flaps.map(({ body, cuff }, index) => (
    <G key={index}>
      <WrapLayer
        polygon={body}
        strokeWidth={strokeWidth}
        tintOpacity={index === flaps.length - 1 ? 0.3 : 0.12}
      />
      <WrapLayer polygon={cuff} strokeWidth={strokeWidth} />
    </G>
  ));
}
