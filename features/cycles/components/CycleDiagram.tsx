import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import type { CycleType } from '@/content/cycles';
import { AppText, Column } from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';

const WIDTH = 300;
const HEIGHT = 92;
const ROOM_PRESSURE_Y = 54;
const EXPOSURE = { x: 108, width: 76 };

/** Chamber pressure against time. The curves are schematic. */
const CURVES: Record<CycleType, { conditioning: string; drying: string; description: string }> = {
  gravity: {
    conditioning: 'M2 54 L30 51 C66 48 78 12 108 12',
    drying: 'L210 54 H298',
    description: 'Pressure rises steadily as steam pushes air out, holds for exposure, then falls',
  },
  prevacuum: {
    conditioning: 'M2 54 L15 82 L29 38 L43 82 L57 38 L71 82 L108 12',
    drying: 'L210 84 H274 L298 54',
    description: 'Vacuum pulses pull air out, pressure rises and holds for exposure, then falls',
  },
};

const EXHAUST_ONLY_CURVE = 'L210 54';

interface CycleDiagramProps {
  cycleType: CycleType;
  hasDryingPhase: boolean;
}

/** Drawn for a primary-colored card. */
export function CycleDiagram({ cycleType, hasDryingPhase }: CycleDiagramProps) {
  const { colors } = useTheme();
  const { conditioning, drying, description } = CURVES[cycleType];
  const exposureEndX = EXPOSURE.x + EXPOSURE.width;
  const phases = [
    { label: 'Condition', width: EXPOSURE.x },
    { label: 'Expose', width: EXPOSURE.width },
    { label: hasDryingPhase ? 'Exhaust, dry' : 'Exhaust', width: WIDTH - exposureEndX },
  ];
  return (
    <Column accessible role="img" aria-label={`Cycle diagram. ${description}.`} gap="xs">
      <View style={styles.plot}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Rect {...EXPOSURE} height={HEIGHT} rx={8} fill={colors.onPrimary} opacity={0.15} />
          <Line
            x2={WIDTH}
            y1={ROOM_PRESSURE_Y}
            y2={ROOM_PRESSURE_Y}
            stroke={colors.onPrimary}
            strokeDasharray="3 4"
            opacity={0.45}
          />
          <Path
            d={`${conditioning} H${exposureEndX} ${hasDryingPhase ? drying : EXHAUST_ONLY_CURVE}`}
            fill="none"
            stroke={colors.onPrimaryVariant}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <View style={styles.labels}>
        {phases.map(({ label, width }) => (
          <AppText
            key={label}
            variant="caption"
            color="onPrimary"
            align="center"
            maxScale={1.1}
            style={{ flex: width }}
          >
            {label}
          </AppText>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { width: '100%', aspectRatio: WIDTH / HEIGHT },
  labels: { flexDirection: 'row' },
});
