/** Lot control labels, package labels and maintenance stickers. */
import {
  CENTER_X,
  COLORS,
  createStyle,
  drawLine,
  drawNumberedGrid,
  drawPanel,
  drawRect,
  drawText,
  GRID_CELL,
  type ImageSet,
} from './svg';

const PADDING = 60;

type Field = [name: string, value: string];

function drawFields(fields: Field[]): string {
  return fields
    .flatMap(([name, value], index) => {
      const y = GRID_CELL.height / 2 + (index - (fields.length - 1) / 2) * 88;
      return [
        drawText(name, [PADDING, y], { anchor: 'start', color: COLORS.mutedInk }),
        drawText(value, [GRID_CELL.width - 40, y], { size: 48, anchor: 'end', isBold: true }),
      ];
    })
    .join('');
}

function drawLotLabel(sterilizerNumber: number, loadNumber: number, date: Field): string {
  return drawFields([['Sterilizer', String(sterilizerNumber)], ['Load', String(loadNumber)], date]);
}

function drawMaintenanceSticker(
  assetNumber: string,
  testedMonth: string,
  dueMonth: string,
): string {
  return drawFields([
    ['Asset', assetNumber],
    ['Tested', testedMonth],
    ['Due', dueMonth],
  ]);
}

function drawLabeledPackage(): string {
  const drawTape = (x: number) => [
    drawRect({ x, y: 90, width: 80, height: 620 }, createStyle(COLORS.tape)),
    drawLine(`M${x + 18} 150${'l44 -30m-44 107'.repeat(8)}`, COLORS.paper, 10),
  ];
  return [
    drawRect(
      { x: 70, y: 90, width: 1060, height: 620 },
      createStyle(COLORS.wrap, COLORS.darkWrap),
      36,
    ),
    drawLine('M80 110L600 560L1120 110', COLORS.darkWrap),
    ...drawTape(170),
    ...drawTape(950),
    drawPanel({ x: 290, y: 190, width: 620, height: 420 }),
    drawText('MINOR SET', [CENTER_X, 265], { size: 64, isBold: true }),
    drawText('Labor and Delivery', [CENTER_X, 345], { size: 48 }),
    drawLine('M330 405H870', COLORS.border),
    drawText('Sterilizer 2, load 4', [CENTER_X, 465], { size: 48 }),
    drawText('Mar 9, 2027', [CENTER_X, 540], { size: 48 }),
  ].join('');
}

export const LABEL_IMAGES: ImageSet = {
  'label-1': drawNumberedGrid([
    drawLotLabel(2, 4, ['Julian date', '023']),
    drawLotLabel(4, 2, ['Julian date', '034']),
    drawLotLabel(2, 1, ['Julian date', '034']),
    drawLotLabel(2, 5, ['Julian date', '034']),
  ]),
  'label-2': drawNumberedGrid([
    drawLotLabel(1, 1, ['Date', 'Jan 6, 2027']),
    drawLotLabel(3, 7, ['Date', 'Nov 18, 2026']),
    drawLotLabel(1, 2, ['Date', 'Dec 2, 2026']),
    drawLotLabel(2, 4, ['Date', 'Feb 1, 2027']),
  ]),
  'label-3': drawLabeledPackage(),
  'label-4': drawNumberedGrid([
    drawMaintenanceSticker('20417', 'Sep 2026', 'Mar 2027'),
    drawMaintenanceSticker('20562', 'Jun 2026', 'Jun 2027'),
    drawMaintenanceSticker('20388', 'Jan 2027', 'Jul 2027'),
    drawMaintenanceSticker('20245', 'Aug 2025', 'Aug 2027'),
  ]),
};
