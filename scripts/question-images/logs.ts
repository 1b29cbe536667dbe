/** Log sheets with a title, a header row and four entries. */
import { CENTER_X, COLORS, createStyle, drawPanel, drawRect, drawText, type ImageSet } from './svg';

const SHEET = { x: 40, y: 40, width: 1120, height: 720 };
const TABLE = { x: 70, y: 190, width: 1060 };
const ROW_HEIGHT = 108;

interface Column {
  heading: string;
  /** The column widths of a log sum to `TABLE.width`. */
  width: number;
  values: string[];
}

function drawLog(title: string, columns: Column[]): string {
  const getRowCenter = (rowIndex: number) => TABLE.y + (rowIndex + 0.5) * ROW_HEIGHT;
  const cells = columns.flatMap(({ heading, width, values }, columnIndex) => {
    const offset = columns.slice(0, columnIndex).reduce((sum, column) => sum + column.width, 0);
    const x = TABLE.x + offset + width / 2;
    return [
      drawText(heading, [x, getRowCenter(0)], { color: COLORS.paper, isBold: true }),
      ...values.map((value, index) => drawText(value, [x, getRowCenter(index + 1)])),
    ];
  });
  const stripes = [2, 4].map((rowIndex) =>
    drawRect(
      { ...TABLE, y: TABLE.y + rowIndex * ROW_HEIGHT, height: ROW_HEIGHT },
      createStyle(COLORS.tint),
      10,
    ),
  );
  return [
    drawPanel(SHEET),
    drawText(title, [CENTER_X, 118], { size: 56, isBold: true }),
    drawRect({ ...TABLE, height: ROW_HEIGHT }, createStyle(COLORS.accent), 10),
    ...stripes,
    ...cells,
  ].join('');
}

export const LOG_IMAGES: ImageSet = {
  'log-1': drawLog('High-level disinfection log', [
    { heading: 'Probe', width: 180, values: ['1', '2', '3', '4'] },
    { heading: 'Strip', width: 170, values: ['Pass', 'Pass', 'Pass', 'Pass'] },
    {
      heading: 'Temp',
      width: 350,
      values: ['21 °C (70 °F)', '20 °C (68 °F)', '22 °C (72 °F)', '21 °C (70 °F)'],
    },
    { heading: 'In', width: 180, values: ['8:05', '9:50', '10:55', '1:20'] },
    { heading: 'Out', width: 180, values: ['8:17', '10:03', '11:05', '1:34'] },
  ]),
  'log-2': drawLog('Sterile storage room log', [
    { heading: 'Day', width: 190, values: ['Mon', 'Tue', 'Wed', 'Thu'] },
    {
      heading: 'Temp',
      width: 350,
      values: ['21 °C (70 °F)', '23 °C (73 °F)', '20 °C (68 °F)', '22 °C (72 °F)'],
    },
    { heading: 'Humidity', width: 260, values: ['66%', '45%', '58%', '34%'] },
    { heading: 'Pressure', width: 260, values: ['Positive', 'Positive', 'Positive', 'Positive'] },
  ]),
  'log-3': drawLog('Steam sterilizer 1 load log', [
    { heading: 'Load', width: 160, values: ['1', '2', '3', '4'] },
    {
      heading: 'Contents',
      width: 420,
      values: ['Bone plates', 'Basin sets', 'Hip retractors', 'Spinal screws'],
    },
    { heading: 'Type 5', width: 220, values: ['Pass', 'Pass', 'Pass', 'Pass'] },
    { heading: 'BI', width: 260, values: ['Negative', 'Not run', 'Not run', 'Not run'] },
  ]),
  'log-4': drawLog('Set weight check (lb)', [
    { heading: 'Set', width: 220, values: ['Hip', 'Knee', 'Spine', 'Trauma'] },
    { heading: 'Instruments', width: 330, values: ['18', '16', '19', '15'] },
    { heading: 'Basket', width: 230, values: ['2', '3', '1', '3'] },
    { heading: 'Container', width: 280, values: ['4', '8', '5', '6'] },
  ]),
};
