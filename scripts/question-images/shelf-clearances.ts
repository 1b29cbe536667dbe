/** Side views of a storage rack with its measured clearances. */
import {
  COLORS,
  createStyle,
  drawArrow,
  drawLine,
  drawPath,
  drawRect,
  drawText,
  type ImageSet,
  type Point,
} from './svg';

const PIXELS_PER_INCH = 10;
const WALL_X = 330;
const CEILING_Y = 50;
const FLOOR_Y = 750;
const SPRINKLER: Point = [640, 112];
const RACK_WIDTH = 560;
const PACK_HEIGHT = 80;

interface Clearances {
  floorInches: number;
  wallInches: number;
  sprinklerInches: number;
}

function drawVerticalDimension(x: number, topY: number, inches: number): string {
  const middle: Point = [x, topY + (inches * PIXELS_PER_INCH) / 2];
  return [
    drawArrow(middle, [x, topY + 2]),
    drawArrow(middle, [x, topY + inches * PIXELS_PER_INCH - 2]),
    drawText(`${inches} in`, [x + 30, middle[1]], {
      size: 56,
      anchor: 'start',
      isBold: true,
      color: COLORS.accent,
    }),
  ].join('');
}

function drawShelf(left: number, y: number): string[] {
  return [
    ...[2, 200, 398].flatMap((offset) => {
      const pack = { x: left + offset, y: y - PACK_HEIGHT - 6, width: 160, height: PACK_HEIGHT };
      return [
        drawRect(pack, createStyle(COLORS.wrap, COLORS.darkWrap), 12),
        drawRect(
          { x: pack.x + 68, y: pack.y + 2, width: 24, height: PACK_HEIGHT - 4 },
          createStyle(COLORS.tape),
        ),
      ];
    }),
    drawLine(`M${left + 6} ${y}h${RACK_WIDTH - 12}`, COLORS.steel, 12),
  ];
}

function drawStorageRack({ floorInches, wallInches, sprinklerInches }: Clearances): string {
  const [sprinklerX, sprinklerY] = SPRINKLER;
  const left = WALL_X + wallInches * PIXELS_PER_INCH;
  const topShelfY = sprinklerY + sprinklerInches * PIXELS_PER_INCH + PACK_HEIGHT + 6;
  const undersideY = FLOOR_Y - floorInches * PIXELS_PER_INCH;
  const bottomShelfY = undersideY - 6;
  const middleShelfY = (topShelfY + bottomShelfY) / 2;
  const wallGapY = middleShelfY + 24;
  return [
    drawRect(
      { x: WALL_X, y: CEILING_Y, width: 820, height: FLOOR_Y - CEILING_Y },
      createStyle(COLORS.paper),
    ),
    drawPath(
      `M1150 ${CEILING_Y}H${WALL_X}V${FLOOR_Y}H1150v24H${WALL_X - 40}V${CEILING_Y - 24}H1150z`,
      createStyle(COLORS.border),
    ),
    drawLine(`M${sprinklerX} ${CEILING_Y + 4}v18m-14 0h28l-14 34zm-16 36h60`, COLORS.red, 8),
    drawText('Sprinkler', [sprinklerX - 50, 90], { size: 40, anchor: 'end' }),
    drawText('Outside', [160, 170]),
    drawText('wall', [160, 222]),
    ...[topShelfY, middleShelfY, bottomShelfY].flatMap((y) => drawShelf(left, y)),
    drawLine(
      `M${left + 6} ${topShelfY}V${FLOOR_Y - 6}m${RACK_WIDTH - 12} 0V${topShelfY}`,
      COLORS.steel,
      12,
    ),
    drawVerticalDimension(sprinklerX, sprinklerY, sprinklerInches),
    drawVerticalDimension(sprinklerX, undersideY, floorInches),
    drawArrow([WALL_X - 90, wallGapY], [WALL_X, wallGapY]),
    drawArrow([left + 70, wallGapY], [left, wallGapY]),
    drawText(`${wallInches} in`, [WALL_X - 110, wallGapY], {
      size: 56,
      anchor: 'end',
      isBold: true,
      color: COLORS.accent,
    }),
  ].join('');
}

export const SHELF_CLEARANCE_IMAGES: ImageSet = {
  'shelf-1': drawStorageRack({ floorInches: 10, wallInches: 1, sprinklerInches: 20 }),
  'shelf-2': drawStorageRack({ floorInches: 10, wallInches: 3, sprinklerInches: 12 }),
};
