/** Peel pouches seen from the plastic side, with the chevron seal on the left. */
import {
  CENTER_X,
  COLORS,
  createStyle,
  drawArrow,
  drawCircle,
  drawElement,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawText,
  type ImageSet,
} from './svg';

const POUCH = { x: -540, y: -230, width: 1080, height: 460 };
const HEAT_SEAL_X = 460;
const SEAL_WIDTH = 22;
const FILM_COLOR = '#E6F2FB';

const CLAMP_HALF = [
  drawLine('M-195 -62L110 0', COLORS.steel, 15),
  drawPath('M105 -10Q190 8 265 38Q185 28 100 9z', createStyle(COLORS.steel, COLORS.steel)),
  drawElement('ellipse', {
    cx: -238,
    cy: -76,
    rx: 46,
    ry: 36,
    ...createStyle('none', COLORS.steel, 14),
  }),
  drawLine('M-178 -56l-4 34', COLORS.steel, 13),
];

/** An open ring-handled clamp with its tips toward positive x. */
const CLAMP = [
  ...CLAMP_HALF,
  drawGroup([0, 0], CLAMP_HALF, 'scale(1 -1)'),
  drawCircle([108, 0], 15, createStyle(COLORS.lightSteel, COLORS.mutedInk)),
];

const INDICATOR = [
  drawRect(
    { x: -130, y: 125, width: 300, height: 44 },
    createStyle(COLORS.paper, COLORS.steel, 3),
    6,
  ),
  drawRect({ x: -110, y: 138, width: 120, height: 18 }, createStyle(COLORS.yellow), 4),
];

const EMPTY_POUCH = [
  drawRect(POUCH, createStyle(FILM_COLOR, COLORS.steel), 8),
  drawLine('M515 -205H-380L-490 0L-380 205H515', COLORS.darkWrap, SEAL_WIDTH),
  drawLine(`M${HEAT_SEAL_X} -205V205`, COLORS.darkWrap, SEAL_WIDTH + 12),
];

const WRINKLE_CURVE = 'q30 -26 60 -4t60 -2t28 4';

const SEAL_CHANNEL = [
  drawLine(`M${HEAT_SEAL_X - 98} 70${WRINKLE_CURVE}`, FILM_COLOR, 44),
  ...[48, 70, 92].map((y) =>
    drawLine(`M${HEAT_SEAL_X - 98} ${y}${WRINKLE_CURVE}`, COLORS.steel, 3),
  ),
];

const FOLDED_INNER_POUCH = [
  drawRect(
    { x: -370, y: -170, width: 770, height: 340 },
    createStyle(COLORS.lightWrap, COLORS.steel),
    6,
  ),
  drawLine('M390 -150H-270L-340 0L-270 150H390', COLORS.darkWrap, 14),
  drawGroup([-30, -10], [...CLAMP, ...INDICATOR], 'scale(0.78)'),
  drawPath(
    'M400 -170L255 -150L235 182L400 170q16 -170 0 -340z',
    createStyle(COLORS.paper, COLORS.mutedInk),
  ),
  drawLine('M285 -146L266 172', COLORS.lightWrap, 18),
  drawLine('M385 -60q-10 -60 -75 -30', COLORS.accent, 6),
  drawArrow([322, -95], [296, -80]),
];

function drawPouch(contents: string[]): string {
  return [
    drawGroup([CENTER_X, 360], [...EMPTY_POUCH, ...contents]),
    drawText('Chevron seal', [60, 680], { anchor: 'start', isBold: true }),
    drawLine('M150 640L160 480M1060 640V585', COLORS.ink, 3),
    drawText('Heat seal', [1140, 680], { anchor: 'end', isBold: true }),
  ].join('');
}

export const PEEL_POUCH_IMAGES: ImageSet = {
  'pouch-1': drawPouch([drawGroup([0, -20], CLAMP, 'scale(-1 1)'), ...INDICATOR]),
  'pouch-2': drawPouch(FOLDED_INNER_POUCH),
  'pouch-3': drawPouch([drawGroup([0, -20], CLAMP), ...INDICATOR, ...SEAL_CHANNEL]),
};
