import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/shared/theme';

import type { Ratio } from '../types';

export const WATER_OPACITY = 0.3;

const LIQUID = { x: 16, y: 28, width: 68, height: 82 };

/** Keeps a layer visible however small its share is. */
const MIN_LAYER_HEIGHT = 3;

const BEAKER_PATH = 'M3 4 Q11 6 11 16 V103 Q11 115 23 115 H77 Q89 115 89 103 V4 Z';
const GRADUATIONS_PATH = 'M89 48 H76 M89 69 H70 M89 90 H76';

/** A beaker with the concentrate as a layer on the water, drawn for a primary-colored card. */
export function MixPicture({ concentrateParts, waterParts }: Ratio) {
  const { colors } = useTheme();
  const share = concentrateParts / (concentrateParts + waterParts);
  const concentrateHeight = MIN_LAYER_HEIGHT + share * (LIQUID.height - 2 * MIN_LAYER_HEIGHT);
  const percentText = share < 0.001 ? 'less than 0.1' : (share * 100).toFixed(1);
  return (
    <View accessible role="img" aria-label={`A beaker that is ${percentText}% concentrate`}>
      <Svg width={94} height={120} viewBox="0 0 94 120">
        <Rect {...LIQUID} rx={7} fill={colors.onPrimary} opacity={WATER_OPACITY} />
        <Rect {...LIQUID} height={concentrateHeight} rx={2} fill={colors.onPrimaryVariant} />
        <Path
          d={`${BEAKER_PATH} ${GRADUATIONS_PATH}`}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
