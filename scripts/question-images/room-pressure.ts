/** A floor plan with airflow arrows, and a wall-mounted pressure monitor. */
import {
  CENTER_X,
  CENTER_Y,
  COLORS,
  createStyle,
  drawArrow,
  drawRect,
  drawText,
  type ImageSet,
} from './svg';

const PLAN = { x: 50, y: 40, width: 1100, height: 720 };
const ROOM = { width: 550, height: 270 };
const DOOR_WIDTH = 130;
const ARROW_HALF_LENGTH = 62;
const WALL_STYLE = createStyle(COLORS.paper, COLORS.mutedInk, 10);

interface Room {
  name: string;
  airflow: 'inward' | 'outward';
}

function drawRoom({ name, airflow }: Room, index: number): string {
  const isAboveCorridor = index < 2;
  const x = PLAN.x + (index % 2) * ROOM.width;
  const y = isAboveCorridor ? PLAN.y : PLAN.y + PLAN.height - ROOM.height;
  const doorX = x + ROOM.width / 2;
  const doorY = isAboveCorridor ? y + ROOM.height : y;
  const inwardSign = isAboveCorridor ? -1 : 1;
  const arrowOffset = ARROW_HALF_LENGTH * (airflow === 'inward' ? inwardSign : -inwardSign);
  return [
    drawRect({ x, y, ...ROOM }, WALL_STYLE),
    drawRect(
      { x: doorX - DOOR_WIDTH / 2, y: doorY - 7, width: DOOR_WIDTH, height: 14 },
      createStyle(COLORS.paper),
    ),
    drawText(name, [doorX, doorY + inwardSign * 160], { size: 56, isBold: true }),
    drawArrow([doorX, doorY - arrowOffset], [doorX, doorY + arrowOffset], 18),
  ].join('');
}

function drawFloorPlan(rooms: Room[]): string {
  return [
    drawRect(PLAN, createStyle(COLORS.tint)),
    drawText('Corridor', [CENTER_X, CENTER_Y], { size: 48, color: COLORS.mutedInk }),
    ...rooms.map(drawRoom),
  ].join('');
}

function drawPressureMonitor(roomName: string, reading: string): string {
  return [
    drawRect(
      { x: 170, y: 70, width: 860, height: 660 },
      createStyle(COLORS.lightSteel, COLORS.steel),
      44,
    ),
    drawText(roomName, [CENTER_X, 150], { size: 56, isBold: true }),
    drawRect({ x: 240, y: 220, width: 720, height: 360 }, createStyle(COLORS.ink), 20),
    drawText(reading, [CENTER_X, 365], {
      size: 140,
      color: COLORS.paper,
      isBold: true,
      isMonospace: true,
    }),
    drawText('inches of water', [CENTER_X, 500], { size: 48, color: COLORS.lightSteel }),
    drawText('Room compared with corridor', [CENTER_X, 655]),
  ].join('');
}

export const ROOM_PRESSURE_IMAGES: ImageSet = {
  'room-1': drawFloorPlan([
    { name: 'Decontamination', airflow: 'inward' },
    { name: 'Packaging', airflow: 'inward' },
    { name: 'Soiled holding', airflow: 'inward' },
    { name: 'Sterile storage', airflow: 'outward' },
  ]),
  'room-2': drawPressureMonitor('DECONTAMINATION', '+0.02'),
};
