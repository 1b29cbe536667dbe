/** Paper printouts from sterilizers and washers. */
import {
  CENTER_X,
  COLORS,
  createStyle,
  drawDashedLine,
  drawPath,
  drawText,
  type ImageSet,
} from './svg';

const PAPER = { x: 170, y: 36, width: 860, height: 712 };
const PADDING = 50;
const TOOTH_WIDTH = 43;
const FIRST_ROW_Y = 215;
const ROW_HEIGHT = 78;

type Row = [label: string, value: string];

function drawPrintout(title: string, rows: Row[]): string {
  const left = PAPER.x + PADDING;
  const right = PAPER.x + PAPER.width - PADDING;
  const tooth = `l${-TOOTH_WIDTH / 2} 18l${-TOOTH_WIDTH / 2} -18`;
  const tornEdge = tooth.repeat(PAPER.width / TOOTH_WIDTH);
  return [
    drawPath(
      `M${PAPER.x} ${PAPER.y}h${PAPER.width}v${PAPER.height}${tornEdge}z`,
      createStyle(COLORS.paper, COLORS.border),
    ),
    drawText(title, [CENTER_X, 100], { size: 48, isBold: true, isMonospace: true }),
    drawDashedLine(`M${left} 156H${right}`, COLORS.steel),
    ...rows.flatMap(([label, value], index) => {
      const y = FIRST_ROW_Y + index * ROW_HEIGHT;
      return [
        drawText(label, [left, y], { anchor: 'start', isMonospace: true }),
        drawText(value, [right, y], { anchor: 'end', isMonospace: true, isBold: true }),
      ];
    }),
  ].join('');
}

export const PRINTOUT_IMAGES: ImageSet = {
  'printout-1': drawPrintout('STERILIZER 2  LOAD 3', [
    ['CYCLE', 'PREVAC'],
    ['CONDITION', '09:02:00'],
    ['EXPOSURE', '09:14:00'],
    ['EXHAUST', '09:17:00'],
    ['DRY', '09:19:00'],
    ['COMPLETE', '09:49:00'],
    ['MIN TEMP', '132.5°C 270.5°F'],
  ]),
  'printout-2': drawPrintout('STERILIZER 1  LOAD 6', [
    ['CYCLE', 'GRAVITY'],
    ['MAX TEMP', '133.5°C 272.3°F'],
    ['MIN TEMP', '132.5°C 270.5°F'],
    ['CONDITION', '9 MIN'],
    ['EXPOSURE', '15 MIN'],
    ['DRY', '30 MIN'],
    ['ALARMS', 'NONE'],
  ]),
  'printout-3': drawPrintout('STERILIZER 3  LOAD 2', [
    ['CYCLE', 'PREVAC'],
    ['MAX TEMP', '133.5°C 272.3°F'],
    ['MIN TEMP', '130.0°C 266.0°F'],
    ['CONDITION', '11 MIN'],
    ['EXPOSURE', '4 MIN'],
    ['DRY', '40 MIN'],
    ['TOTAL', '57 MIN'],
  ]),
  'printout-4': drawPrintout('STERILIZER 4  TEST', [
    ['CYCLE', 'VACUUM LEAK'],
    ['CHAMBER', 'EMPTY'],
    ['HOLD START', '06:10:00'],
    ['PRESSURE', '50 mmHg'],
    ['HOLD END', '06:20:00'],
    ['PRESSURE', '56 mmHg'],
    ['OPERATOR', 'JL'],
  ]),
  'printout-5': drawPrintout('WASHER 1  CYCLE 8', [
    ['PREWASH', '2 MIN  65°C 149°F'],
    ['ENZYME', '4 MIN  43°C 109°F'],
    ['WASH', '4 MIN  65°C 149°F'],
    ['RINSE', '1 MIN  60°C 140°F'],
    ['THERMAL', '1 MIN  90°C 194°F'],
    ['DRY', '12 MIN'],
    ['OPERATOR', 'KP'],
  ]),
};
