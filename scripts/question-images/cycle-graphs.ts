/** Graphs of chamber pressure over one steam cycle. */
import {
  COLORS,
  createStyle,
  drawDashedLine,
  drawGroup,
  drawLine,
  drawMarker,
  drawPanel,
  drawRect,
  drawText,
  type ImageSet,
} from './svg';

const PLOT = { left: 140, right: 1120, top: 80, bottom: 670 };
const ATMOSPHERIC_Y = 460;
const MARKER_Y = 120;

/** `phaseBoundaries` holds the x at which each numbered phase ends. */
function drawCycleGraph(tracePath: string, phaseBoundaries: number[] = []): string {
  const phases = phaseBoundaries.flatMap((endX, index) => {
    const startX = phaseBoundaries[index - 1] ?? PLOT.left;
    const band = { x: startX, y: PLOT.top, width: endX - startX, height: PLOT.bottom - PLOT.top };
    return [
      drawRect(band, createStyle(index % 2 === 0 ? COLORS.paper : COLORS.tint)),
      drawMarker(index + 1, [(startX + endX) / 2, MARKER_Y]),
    ];
  });
  return [
    drawPanel({ x: 36, y: 36, width: 1128, height: 728 }),
    ...phases,
    drawLine(`M${PLOT.left} ${PLOT.top}V${PLOT.bottom}H${PLOT.right}`, COLORS.mutedInk),
    drawDashedLine(`M${PLOT.left} ${ATMOSPHERIC_Y}H${PLOT.right}`, COLORS.mutedInk),
    drawText('Room pressure', [PLOT.right - 20, ATMOSPHERIC_Y - 36], { size: 40, anchor: 'end' }),
    drawText('Time', [(PLOT.left + PLOT.right) / 2, PLOT.bottom + 46]),
    drawGroup([90, 375], [drawText('Chamber pressure', [0, 0])], 'rotate(-90)'),
    drawLine(`M${PLOT.left} ${ATMOSPHERIC_Y}${tracePath}`, COLORS.accent, 10),
  ].join('');
}

const VACUUM_PULSE = 'l40 -130l50 280l10 -150';
const POSITIVE_PULSE = 'l55 -170l45 160';

export const CYCLE_GRAPH_IMAGES: ImageSet = {
  'cycle-graph-1': drawCycleGraph(`${VACUUM_PULSE.repeat(3)}L500 210H700L820 620H1080L1115 460`, [
    500,
    700,
    820,
    PLOT.right,
  ]),
  'cycle-graph-2': drawCycleGraph(`${POSITIVE_PULSE.repeat(3)}L520 190H720L800 455H1115`),
};
