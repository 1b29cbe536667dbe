/** Moving-front integrators and disinfectant test strips. */
import {
  COLORS,
  createStyle,
  drawGroup,
  drawLine,
  drawMarker,
  drawPanel,
  drawPath,
  drawRect,
  drawText,
  type ImageSet,
} from './svg';

const INTEGRATOR = { x: 0, y: -75, width: 860, height: 150 };
const WINDOW = { x: 40, y: 0, width: 780, height: 48 };
const ACCEPT_X = 470;
const UNREACTED_BLUE = '#7FD0E6';

/** `frontX` is where the dark bar ends; it passes beyond `ACCEPT_X`. */
function drawIntegrator(frontX: number): string[] {
  return [
    drawPanel(INTEGRATOR),
    drawText('REJECT', [(WINDOW.x + ACCEPT_X) / 2, -36], { size: 40, isBold: true }),
    drawText('ACCEPT', [(WINDOW.x + WINDOW.width + ACCEPT_X) / 2, -36], { size: 40, isBold: true }),
    drawRect(WINDOW, createStyle(COLORS.tint, COLORS.steel, 3), 10),
    drawRect({ ...WINDOW, width: frontX - WINDOW.x }, createStyle(COLORS.ink), 10),
    drawLine(`M${ACCEPT_X} -58V62`, COLORS.red, 6),
  ];
}

function drawNumberedIntegrators(frontPositions: number[]): string {
  return frontPositions
    .map((frontX, index) =>
      drawGroup(
        [225, 125 + index * 183],
        [drawMarker(index + 1, [-72, 0]), ...drawIntegrator(frontX)],
      ),
    )
    .join('');
}

function drawLevelIntegrators(levels: [caption: string, frontX: number][]): string {
  return levels
    .map(([caption, frontX], index) =>
      drawGroup(
        [280, 170 + index * 230],
        [
          drawText(caption, [-36, 0], { size: 48, anchor: 'end', isBold: true }),
          ...drawIntegrator(frontX),
        ],
      ),
    )
    .join('');
}

function drawTestStripComparison(): string {
  const pad = { x: -80, y: -80, width: 160, height: 160 };
  const solidPad = drawRect(pad, createStyle(COLORS.purple), 8);
  const blotchStyle = createStyle(UNREACTED_BLUE);
  const largeBlotch = drawPath('M-55 -20q10 -45 55 -35t55 45t-35 60t-75 -70z', blotchStyle);
  const smallBlotches = drawPath(
    'M-58 -30q15 -35 48 -20t-4 46t-44 -26zM5 25q25 -30 48 -4t-12 40t-36 -36z',
    blotchStyle,
  );
  return [
    drawPanel({ x: 70, y: 70, width: 620, height: 660 }),
    drawText('Chart on the bottle', [380, 145], { size: 48, isBold: true }),
    drawGroup(
      [230, 320],
      [solidPad, drawText('PASS', [130, -26], { anchor: 'start', isBold: true })],
    ),
    drawText('All purple', [360, 348], { anchor: 'start' }),
    drawGroup(
      [230, 570],
      [solidPad, largeBlotch, drawText('FAIL', [130, -26], { anchor: 'start', isBold: true })],
    ),
    drawText('Any blue', [360, 598], { anchor: 'start' }),
    drawText("Today's strip", [940, 100], { size: 48, isBold: true }),
    drawPanel({ x: 845, y: 160, width: 190, height: 570 }),
    drawGroup([940, 630], [solidPad, smallBlotches]),
  ].join('');
}

export const INDICATOR_STRIP_IMAGES: ImageSet = {
  'indicator-strip-1': drawNumberedIntegrators([800, 520, 420, 660]),
  'indicator-strip-2': drawLevelIntegrators([
    ['Top', 760],
    ['Middle', 380],
    ['Bottom', 640],
  ]),
  'indicator-strip-3': drawTestStripComparison(),
};
