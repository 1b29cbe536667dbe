import { G, Path, Rect } from 'react-native-svg';

import type { WrapMethod } from '@/content/trays';
import { ToolDisclaimer } from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';

import {
  EXTERNAL_POSITIONS,
  INTERNAL_POSITIONS,
  type ExternalPosition,
  type InternalPosition,
} from '../types';
import { foldWrap } from '../utils/foldGeometry';
import { getCorrectFoldOrder } from '../utils/foldOrder';
import type { StepProps } from './AssembleStep';
import { PositionPicker, type PositionChoice } from './PositionPicker';
import { TrayShape } from './TrayShape';
import { WrapFlaps, WrapLayer } from './WrapShape';

const STROKE_WIDTH = 0.35;
const STRIPE_SPACING = 3;

interface IndicatorChoice extends PositionChoice {
  length: number;
  rotationDegrees: number;
}

const INTERNAL_CHOICES: Record<InternalPosition, IndicatorChoice> = {
  corner: { label: 'In a corner of the tray', x: -14, y: -8.5, length: 15, rotationDegrees: -40 },
  center: { label: 'In the center of the tray', x: 0, y: 0, length: 21, rotationDegrees: 0 },
  handle: { label: 'On the tray’s handle', x: 22, y: 0, length: 18, rotationDegrees: 90 },
};

const EXTERNAL_CHOICES: Record<ExternalPosition, IndicatorChoice> = {
  edge: { label: 'Along the edge of the pack', x: -8, y: -12, length: 27, rotationDegrees: 0 },
  closure: { label: 'Across the closing fold', x: 0, y: 3, length: 46, rotationDegrees: 0 },
  corner: { label: 'On a corner of the pack', x: 17, y: -11, length: 15, rotationDegrees: 45 },
};

/** An indicator strip or a length of indicator tape. */
function IndicatorShape({ x, y, length, rotationDegrees }: IndicatorChoice) {
  const { colors } = useTheme();
  const stripes = Array.from(
    { length: Math.floor(length / STRIPE_SPACING) },
    (_item, index) => `M${-length / 2 + 1 + index * STRIPE_SPACING} 1.2 l1.2 -2.4`,
  );
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotationDegrees})`}>
      <Rect x={-length / 2} y={-2.2} width={length} height={4.4} rx={0.5} fill={colors.tertiary} />
      <Path d={stripes.join(' ')} stroke={colors.surface} strokeWidth={0.6} strokeLinecap="round" />
    </G>
  );
}

function PackShape({ method }: { method: WrapMethod }) {
  const { outline, flaps } = foldWrap(method, getCorrectFoldOrder(method));
  return (
    <G>
      <WrapLayer polygon={outline} strokeWidth={STROKE_WIDTH} />
      <WrapFlaps flaps={flaps} strokeWidth={STROKE_WIDTH} />
    </G>
  );
}

export function IndicatorStep({ draft, dispatch }: StepProps) {
  const { internalPosition, externalPosition } = draft;
  return (
    <>
      <PositionPicker
        title="Internal indicator"
        prompt="Tap where the strip goes in the open tray."
        positions={INTERNAL_POSITIONS}
        choices={INTERNAL_CHOICES}
        value={internalPosition}
        onChange={(value) => dispatch({ type: 'setFields', fields: { internalPosition: value } })}
      >
        <G transform="scale(1.12)">
          <TrayShape strokeWidth={STROKE_WIDTH} />
        </G>
        {internalPosition && <IndicatorShape {...INTERNAL_CHOICES[internalPosition]} />}
      </PositionPicker>
      <PositionPicker
        title="External indicator"
        prompt="Tap where the tape goes on the pack."
        positions={EXTERNAL_POSITIONS}
        choices={EXTERNAL_CHOICES}
        value={externalPosition}
        onChange={(value) => dispatch({ type: 'setFields', fields: { externalPosition: value } })}
      >
        <PackShape method={draft.wrapMethod} />
        {externalPosition && <IndicatorShape {...EXTERNAL_CHOICES[externalPosition]} />}
      </PositionPicker>
      <ToolDisclaimer />
    </>
  );
}
