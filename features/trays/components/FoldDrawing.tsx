import { View } from 'react-native';
import Svg, { G, Path, Polygon, Rect } from 'react-native-svg';

import type { FoldSide, WrapMethod } from '@/content/trays';
import { useTheme } from '@/shared/theme';

import { foldWrap, getExtent, SIDE_NORMALS } from '../utils/foldGeometry';
import { TRAY_RECT, TrayShape } from './TrayShape';
import { formatPoints, WrapFlaps, WrapLayer } from './WrapShape';

const SIDE_ROTATION_DEGREES: Record<FoldSide, number> = { right: 0, near: 90, left: 180, far: 270 };

/** Drawn for the right side, from outside the crease onto the flap, then rotated. */
function FoldArrow({ side }: { side: FoldSide }) {
  const { colors } = useTheme();
  const shiftX = SIDE_NORMALS[side].x === 0 ? -6 : 0;
  return (
    <G transform={`rotate(${SIDE_ROTATION_DEGREES[side]}) translate(${shiftX} 0)`}>
      <Path
        d="M46 1 Q36 -9 23 -3"
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.6}
        strokeLinecap="round"
      />
      <Path d="M15.5 1 L21.5 -8 L26 1 Z" fill={colors.primary} />
    </G>
  );
}

interface FoldDrawingProps {
  method: WrapMethod;
  /** The folds made so far. The last has an arrow and a dashed outline of its flat position. */
  sides: readonly FoldSide[];
  size: number;
}

/** Dots outline the covered tray. Hidden from screen readers: the caller describes the fold. */
export function FoldDrawing({ method, sides, size }: FoldDrawingProps) {
  const { colors } = useTheme();
  const { previousOutline, outline, flaps } = foldWrap(method, sides);
  const lastSide = sides[sides.length - 1];
  const getOutlineExtent = (side: FoldSide) => getExtent(previousOutline, SIDE_NORMALS[side]) + 2;
  const left = getOutlineExtent('left');
  const top = getOutlineExtent('far');
  const width = left + getOutlineExtent('right');
  const height = top + getOutlineExtent('near');
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`${-left} ${-top} ${width} ${height}`}>
        <Polygon
          points={formatPoints(previousOutline)}
          fill="none"
          stroke={colors.onSurfaceVariant}
          strokeWidth={0.8}
          strokeDasharray={[2.5, 2.5]}
        />
        <WrapLayer polygon={outline} strokeWidth={1} />
        <TrayShape strokeWidth={0.8} />
        <WrapFlaps flaps={flaps} strokeWidth={1} />
        <Rect
          {...TRAY_RECT}
          fill="none"
          stroke={colors.onSurfaceVariant}
          strokeWidth={0.9}
          strokeDasharray={[0.1, 2]}
          strokeLinecap="round"
        />
        {lastSide && <FoldArrow side={lastSide} />}
      </Svg>
    </View>
  );
}
