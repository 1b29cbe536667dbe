/** Chemical hazard pictograms: a black symbol in a red diamond, drawn around the origin. */
import {
  CENTER_X,
  CENTER_Y,
  COLORS,
  createStyle,
  drawCircle,
  drawElement,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  type ImageSet,
} from './svg';

const DIAMOND_RADIUS = 340;
const SOLID = createStyle(COLORS.ink);
const CUTOUT = createStyle(COLORS.paper);

const BASE_BAR = drawRect({ x: -115, y: 140, width: 230, height: 24 }, SOLID);

const FLAME = [
  drawPath(
    'M-45 125C-125 105 -140 30 -112 -40C-104 -15 -92 -4 -80 2C-92 -50 -72 -85 -58 -125C-52 -95 -42 -80 -30 -72C-28 -130 5 -160 0 -215C45 -170 55 -125 48 -80C62 -88 72 -102 76 -122C98 -80 94 -40 84 -5C100 -12 110 -25 116 -45C142 30 125 105 45 125z',
    SOLID,
  ),
  drawPath(
    'M-22 127C-66 105 -68 65 -56 35C-48 52 -40 58 -30 60C-34 20 -8 0 0 -35C22 0 34 25 28 60C40 56 48 48 54 34C68 70 62 108 22 127z',
    CUTOUT,
  ),
  BASE_BAR,
];

const FLAME_OVER_CIRCLE = [
  drawPath(
    'M-85 70C-130 25 -128 -25 -114 -72C-104 -50 -96 -42 -84 -38C-90 -80 -74 -110 -62 -142C-54 -115 -46 -104 -32 -98C-28 -150 2 -175 0 -222C40 -182 50 -145 46 -104C60 -110 68 -124 72 -142C92 -106 92 -72 84 -40C100 -46 108 -56 114 -74C130 -20 128 25 85 70z',
    SOLID,
  ),
  drawCircle([0, 45], 98, CUTOUT),
  drawCircle([0, 45], 76, createStyle('none', COLORS.ink, 24)),
  BASE_BAR,
];

const POURING_TUBE = [
  drawGroup(
    [-88, -112],
    [
      drawPath('M62 -19H-45a19 19 0 0 0 0 38H62zM62 -26V26', createStyle('none', COLORS.ink, 8)),
      drawPath('M62 0L-35 19H62z', SOLID),
    ],
    'translate(-12 28) rotate(14) scale(0.92)',
  ),
  drawPath('M-52 -42q-18 28 0 30q18 -2 0 -30zM-66 -4q-18 28 0 30q18 -2 0 -30z', SOLID),
];

const CORROSION = [
  ...POURING_TUBE,
  drawGroup([0, 0], POURING_TUBE, 'scale(-1 1)'),
  drawPath('M-185 55H-108q8 26 36 26t32 -26H-22V100H-185z', SOLID),
  drawPath(
    'M190 58H150L118 42Q104 38 98 46Q86 66 66 58L28 52q-16 4 -6 16l40 10H18q-12 9 2 16H64L34 100q-8 12 8 14H82L62 121q-4 13 12 12L128 122L150 102H190z',
    createStyle(COLORS.paper, COLORS.ink, 7),
  ),
  drawLine('M-112 38q-14 -10 -4 -20t-4 -20M108 24q14 -10 4 -20t4 -20', COLORS.ink, 6),
];

function createStarPath(pointCount: number, outerRadius: number, innerRadius: number): string {
  const vertices = Array.from({ length: pointCount * 2 }, (_item, index) => {
    const angle = (index * Math.PI) / pointCount;
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    return `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
  });
  return `M${vertices.join('L')}z`;
}

const HEALTH_HAZARD = [
  drawElement('ellipse', { cx: 0, cy: -135, rx: 52, ry: 66, ...SOLID }),
  drawPath(
    'M-30 -90V-62Q-45 -42 -105 -28Q-145 -16 -148 30V90L-60 178H60L148 90V30Q145 -16 105 -28Q45 -42 30 -62V-90z',
    SOLID,
  ),
  drawGroup([0, 62], [drawPath(createStarPath(6, 100, 34), CUTOUT)]),
];

function drawPictogram(symbol: string[]): string {
  const diamond = drawPath(
    `M0 ${-DIAMOND_RADIUS}L${DIAMOND_RADIUS} 0L0 ${DIAMOND_RADIUS}L${-DIAMOND_RADIUS} 0z`,
    createStyle(COLORS.paper, COLORS.red, 38),
  );
  return drawGroup([CENTER_X, CENTER_Y], [diamond, ...symbol]);
}

export const HAZARD_PICTOGRAM_IMAGES: ImageSet = {
  'pictogram-1': drawPictogram(FLAME),
  'pictogram-2': drawPictogram(FLAME_OVER_CIRCLE),
  'pictogram-3': drawPictogram(CORROSION),
  'pictogram-4': drawPictogram(HEALTH_HAZARD),
};
