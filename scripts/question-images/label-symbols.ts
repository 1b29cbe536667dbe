/** Medical device label symbols, each drawn about 200 px tall around the origin. */
import {
  CENTER_X,
  COLORS,
  createStyle,
  drawCircle,
  drawGroup,
  drawLine,
  drawNumberedGrid,
  drawPanel,
  drawPath,
  drawRect,
  drawText,
  GRID_CELL,
  type ImageSet,
} from './svg';

const STROKE_WIDTH = 9;
const OUTLINE = createStyle('none', COLORS.ink, STROKE_WIDTH);
const SOLID = createStyle(COLORS.ink);

const HOURGLASS = [
  drawPath('M-55 -85H55V-55L10 0L55 55V85H-55V55L-10 0L-55 -55z', OUTLINE),
  drawPath('M0 35L50 85H-50z', SOLID),
].join('');

const FACTORY_OUTLINE = drawPath('M-95 75V0l45 -40V0l45 -40V0l45 -40V-80H90V75z', OUTLINE);

const CROSSED_TWO = [
  drawCircle([0, 0], 95, OUTLINE),
  drawText('2', [0, 0], { size: 140 }),
  drawPath('M-67 -67L67 67', OUTLINE),
].join('');

const BOOKLET = [
  drawPath('M0 -60Q-55 -90 -120 -70V70Q-55 50 0 80Q55 50 120 70V-70Q55 -90 0 -60V80', OUTLINE),
  drawCircle([60, -40], 11, SOLID),
  drawLine('M48 -12H61V36M44 38H78', COLORS.ink, 13),
].join('');

const UMBRELLA = [
  drawPath('M-95 5A95 70 0 0 1 95 5q-32 -24 -63 0q-32 -24 -64 0q-31 -24 -63 0z', OUTLINE),
  drawPath('M0 -5V80q0 22 -20 22t-20 -22', OUTLINE),
  drawPath('M30 -112l-10 22M68 -104l-10 22M102 -80l-10 22', OUTLINE),
].join('');

const DAMAGED_PACKAGE = [
  drawCircle([0, 0], 95, OUTLINE),
  drawLine(
    'M-52 -22H-12l10 16l10 -16H30V48H-52zM-52 -22l24 -26H4l-16 26M30 -22l24 -26H26L8 -22M54 -48V22L30 48',
    COLORS.ink,
    6,
  ),
  drawPath('M-67 -67L67 67', OUTLINE),
].join('');

function drawBoxedText(text: string): string {
  return [
    drawRect({ x: -125, y: -65, width: 250, height: 130 }, OUTLINE),
    drawText(text, [0, 0], { size: 80, isBold: true }),
  ].join('');
}

function drawProductLabel(productName: string, rows: [symbol: string, value: string][]): string {
  const rowHeight = 540 / rows.length;
  return [
    drawPanel({ x: 170, y: 40, width: 860, height: 720 }),
    drawText(productName, [CENTER_X, 115], { size: 56, isBold: true }),
    drawLine('M220 180H980', COLORS.border),
    ...rows.flatMap(([symbol, value], index) => {
      const y = 200 + (index + 0.5) * rowHeight;
      return [
        drawGroup([380, y], [symbol], 'scale(0.68)'),
        drawText(value, [540, y], { size: 64, anchor: 'start' }),
      ];
    }),
  ].join('');
}

function drawTemperatureLimits(): string {
  return [
    drawPanel({ x: 110, y: 60, width: 980, height: 680 }),
    drawLine('M560 530V170a40 40 0 0 1 80 0V530a72 72 0 1 1 -80 0z', COLORS.ink, 14),
    drawLine('M600 570V340', COLORS.ink, 26),
    drawCircle([600, 590], 44, SOLID),
    drawLine('M250 480H490L560 440M640 290L710 250H950', COLORS.ink, 12),
    drawText('15 °C', [365, 425], { size: 80, isBold: true }),
    drawText('(59 °F)', [365, 535], { size: 56 }),
    drawText('25 °C', [835, 195], { size: 80, isBold: true }),
    drawText('(77 °F)', [835, 305], { size: 56 }),
  ].join('');
}

export const LABEL_SYMBOL_IMAGES: ImageSet = {
  'symbol-1': drawProductLabel('Suction tubing', [
    [FACTORY_OUTLINE, '2026-04-09'],
    [HOURGLASS, '2029-03-08'],
    [drawBoxedText('LOT'), '61542'],
  ]),
  'symbol-2': drawNumberedGrid(
    [DAMAGED_PACKAGE, BOOKLET, CROSSED_TWO, UMBRELLA].map((symbol) =>
      drawGroup([GRID_CELL.width / 2, GRID_CELL.height / 2], [symbol], 'scale(1.25)'),
    ),
  ),
  'symbol-3': drawTemperatureLimits(),
  'symbol-4': drawProductLabel('Light cable', [
    [drawBoxedText('LOT'), '7731'],
    [drawBoxedText('SN'), '5096'],
    [drawBoxedText('REF'), '4821'],
    [FACTORY_OUTLINE, '2026'],
  ]),
};
