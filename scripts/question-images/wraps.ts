/** Wrappers on a work table, seen from above with the technician at the bottom. */
import {
  CENTER_X,
  COLORS,
  createStyle,
  drawCircle,
  drawGroup,
  drawMarker,
  drawPanel,
  drawPath,
  drawRect,
  drawText,
  type ImageSet,
  type Point,
} from './svg';

const WRAP_CENTER: Point = [CENTER_X, 360];
const WRAP_STYLE = createStyle(COLORS.wrap, COLORS.darkWrap);
const TRAY = { x: -150, y: -90, width: 300, height: 180 };
const DIAMOND_RADIUS = 315;

const PERFORATED_TRAY = [
  drawRect(TRAY, createStyle(COLORS.lightSteel, COLORS.mutedInk, 6), 16),
  ...[-54, -18, 18, 54].flatMap((y) =>
    [-108, -72, -36, 0, 36, 72, 108].map((x) => drawCircle([x, y], 7, createStyle(COLORS.steel))),
  ),
];

function drawTable(shapes: string[]): string {
  return [
    drawPanel({ x: 110, y: 24, width: 980, height: 676 }),
    drawGroup(WRAP_CENTER, shapes),
    drawText('Technician stands here', [CENTER_X, 748], { isBold: true }),
  ].join('');
}

const CORNER_MARKERS: Point[] = [
  [-250, 0],
  [0, -245],
  [250, 0],
  [0, 245],
];

export const WRAP_IMAGES: ImageSet = {
  'wrap-1': drawTable([
    drawPath(
      `M0 ${-DIAMOND_RADIUS}L${DIAMOND_RADIUS} 0L0 ${DIAMOND_RADIUS}L${-DIAMOND_RADIUS} 0z`,
      WRAP_STYLE,
    ),
    ...PERFORATED_TRAY,
    ...CORNER_MARKERS.map((position, index) => drawMarker(index + 1, position)),
  ]),
  'wrap-2': drawTable([
    drawRect({ x: -380, y: -290, width: 760, height: 530 }, WRAP_STYLE),
    drawGroup([0, 130], PERFORATED_TRAY),
    drawRect(
      { x: -380, y: 110, width: 760, height: 135 },
      createStyle(COLORS.lightWrap, COLORS.darkWrap),
      8,
    ),
    drawRect({ x: -380, y: 110, width: 760, height: 48 }, WRAP_STYLE, 8),
  ]),
};
