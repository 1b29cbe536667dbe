import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/shared/theme';

export const TRAY_RECT = { x: -20, y: -14, width: 40, height: 28, rx: 3 };

const RINGED_INSTRUMENT_OFFSETS = [-12.5, -4.2, 4.2, 12.5];

/** An open tray from above, centered on the origin. */
export function TrayShape({ strokeWidth }: { strokeWidth: number }) {
  const { colors } = useTheme();
  return (
    <G fill="none" stroke={colors.onSurfaceVariant} strokeWidth={strokeWidth} strokeLinecap="round">
      <Rect x={-22.4} y={-5} width={44.8} height={10} rx={1.6} />
      <Rect {...TRAY_RECT} fill={colors.surface} />
      <Rect
        x={-18.4}
        y={-12.4}
        width={36.8}
        height={24.8}
        rx={1.8}
        fill={colors.surfaceVariant}
        stroke="none"
      />
      {RINGED_INSTRUMENT_OFFSETS.map((offsetX) => (
        <G key={offsetX} transform={`translate(${offsetX} 0)`}>
          <Path d="M-1.5 6.4 L0 -3.5 Q0.6 -7 1.3 -9.6 M1.5 6.4 L0 -3.5 Q-0.6 -7 -1.3 -9.6" />
          <Circle cx={-1.9} cy={8} r={1.5} />
          <Circle cx={1.9} cy={8} r={1.5} />
        </G>
      ))}
    </G>
  );
}
