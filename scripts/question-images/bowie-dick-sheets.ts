/** Bowie-Dick test sheets whose ink turns from yellow to black. */
import {
  CENTER_X,
  COLORS,
  createStyle,
  drawCircle,
  drawElement,
  drawGroup,
  drawLine,
  drawPanel,
  drawRect,
  drawText,
  type ImageSet,
} from './svg';

const SHEET = { x: -240, y: -270, width: 480, height: 540 };
const INK_AREA = { x: -200, y: -230, width: 400, height: 460 };
const RING_RADII = [50, 100, 150];

interface Sheet {
  caption: string;
  result: 'unused' | 'uniform' | 'paleCenter';
}

const PALE_CENTER_GRADIENT = drawElement('radialGradient', { id: 'pale-center' }, [
  drawElement('stop', { offset: 0.25, 'stop-color': COLORS.yellow }),
  drawElement('stop', { offset: 0.72, 'stop-color': COLORS.ink }),
]);

const INK_FILLS = { unused: COLORS.yellow, uniform: COLORS.ink, paleCenter: 'url(#pale-center)' };

function drawSheet({ result }: Sheet): string[] {
  return [
    drawPanel(SHEET),
    drawRect(INK_AREA, createStyle(INK_FILLS[result]), 8),
    ...RING_RADII.map((radius) => drawCircle([0, 0], radius, createStyle('none', COLORS.paper, 6))),
    drawLine(
      `M${INK_AREA.x} 0h${INK_AREA.width}M0 ${INK_AREA.y}v${INK_AREA.height}`,
      COLORS.paper,
      6,
    ),
  ];
}

function drawSheets(sheets: Sheet[]): string {
  const pitch = 1140 / sheets.length;
  const scale = (pitch - 40) / (SHEET.width + 20);
  const drawings = sheets.flatMap((sheet, index) => {
    const x = CENTER_X + (index - (sheets.length - 1) / 2) * pitch;
    const captionY = 355 + (SHEET.height / 2) * scale + 64;
    return [
      drawGroup([x, 355], drawSheet(sheet), `scale(${scale})`),
      drawText(sheet.caption, [x, captionY], { size: 48, isBold: true }),
    ];
  });
  return [PALE_CENTER_GRADIENT, ...drawings].join('');
}

const UNUSED_SHEET: Sheet = { caption: 'Unused sheet', result: 'unused' };

export const BOWIE_DICK_IMAGES: ImageSet = {
  'bowie-dick-1': drawSheets([UNUSED_SHEET, { caption: 'After the test', result: 'paleCenter' }]),
  'bowie-dick-2': drawSheets([UNUSED_SHEET, { caption: 'After the test', result: 'uniform' }]),
  'bowie-dick-3': drawSheets([
    { caption: 'Run 1', result: 'uniform' },
    { caption: 'Run 2', result: 'uniform' },
    { caption: 'Run 3', result: 'paleCenter' },
  ]),
};
