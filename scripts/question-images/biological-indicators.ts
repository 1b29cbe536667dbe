/** Self-contained biological indicator vials after incubation. */
import {
  COLORS,
  createStyle,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawText,
  type ImageSet,
} from './svg';

const TUBE_RADIUS = 85;
const TUBE_TOP = 150;
const TUBE_BOTTOM = 520;
const MEDIUM_TOP = 380;

interface Vial {
  lotNumber: string;
  mediumColor: 'purple' | 'yellow';
}

function createTubePath(topY: number): string {
  return `M${-TUBE_RADIUS} ${topY}V${TUBE_BOTTOM}a${TUBE_RADIUS} 70 0 0 0 ${TUBE_RADIUS * 2} 0V${topY}z`;
}

function drawVial(caption: string, { lotNumber, mediumColor }: Vial): string[] {
  const capRibs = [-60, -20, 20, 60].map((x) => `M${x} 80v65`).join('');
  return [
    drawPath(createTubePath(TUBE_TOP), createStyle(COLORS.paper)),
    drawPath(createTubePath(MEDIUM_TOP), createStyle(COLORS[mediumColor])),
    drawLine(`M-55 ${MEDIUM_TOP + 30}v100`, COLORS.paper, 10),
    drawLine(createTubePath(TUBE_TOP), COLORS.steel, 6),
    drawRect(
      { x: -TUBE_RADIUS, y: 205, width: TUBE_RADIUS * 2, height: 135 },
      createStyle(COLORS.tint, COLORS.steel),
    ),
    drawText('LOT', [0, 243], { size: 40 }),
    drawText(lotNumber, [0, 298], { size: 56, isBold: true }),
    drawRect({ x: -100, y: 55, width: 200, height: 115 }, createStyle('#7A5238'), 18),
    drawLine(capRibs, '#5B3A26', 8),
    drawText(caption, [0, 660], { size: 56, isBold: true }),
  ];
}

function drawVialPair(testVial: Vial, controlVial: Vial): string {
  return [
    drawGroup([380, 30], drawVial('Test', testVial)),
    drawGroup([820, 30], drawVial('Control', controlVial)),
  ].join('');
}

export const BIOLOGICAL_INDICATOR_IMAGES: ImageSet = {
  'vials-1': drawVialPair(
    { lotNumber: '3318', mediumColor: 'purple' },
    { lotNumber: '3318', mediumColor: 'yellow' },
  ),
  'vials-2': drawVialPair(
    { lotNumber: '7046', mediumColor: 'purple' },
    { lotNumber: '7046', mediumColor: 'purple' },
  ),
  'vials-3': drawVialPair(
    { lotNumber: '5120', mediumColor: 'purple' },
    { lotNumber: '5874', mediumColor: 'yellow' },
  ),
};
