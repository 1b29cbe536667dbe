/** Side views of loaded sterilizer carts and of an empty chamber. */
import {
  COLORS,
  createStyle,
  drawCircle,
  drawElement,
  drawGroup,
  drawLine,
  drawMarker,
  drawPath,
  drawRect,
  drawText,
  type ImageSet,
  type Point,
} from './svg';

const CART = { left: 80, right: 1120, top: 70, bottom: 700 };
const SHELF_LEVELS = [300, 620];
const COLUMN_CENTERS = [350, 850];
const WRAP_STYLE = createStyle(COLORS.wrap, COLORS.darkWrap);
const METAL_STYLE = createStyle(COLORS.lightSteel, COLORS.mutedInk);

/** `shapes` stand on the origin. */
interface CartItem {
  caption: string;
  shapes: string[];
}

const POUCHES: CartItem = {
  caption: 'Pouches in a rack',
  shapes: [
    ...[-120, -60, 0, 60, 120].map((x) =>
      drawPath(`M${x} -6q-26 -95 8 -190q16 95 -8 190z`, createStyle(COLORS.paper, COLORS.darkWrap)),
    ),
    drawLine(`M-150 -4H150M-150 -4${'v-110m60 110'.repeat(6)}`, COLORS.mutedInk, 6),
  ],
};

const TOWEL_PACKS: CartItem = {
  caption: 'Towel packs',
  shapes: [-150, -40, 70].flatMap((x) => [
    drawRect({ x, y: -190, width: 80, height: 190 }, WRAP_STYLE, 22),
    drawRect({ x: x + 2, y: -110, width: 76, height: 28 }, createStyle(COLORS.tape)),
  ]),
};

const UPRIGHT_BASIN: CartItem = {
  caption: 'Wrapped basin',
  shapes: [
    drawPath('M-175 -165H175L130 0H-130z', createStyle(COLORS.lightWrap, COLORS.darkWrap)),
    drawPath('M-145 -125Q-125 -14 -80 -14H80Q125 -14 145 -125z', METAL_STYLE),
    drawElement('ellipse', {
      cx: 0,
      cy: -125,
      rx: 145,
      ry: 24,
      ...createStyle(COLORS.steel, COLORS.mutedInk),
    }),
  ],
};

const WRAPPED_TRAY: CartItem = {
  caption: 'Perforated tray',
  shapes: [
    drawRect({ x: -190, y: -100, width: 380, height: 100 }, WRAP_STYLE, 18),
    ...[-115, 85].map((x) =>
      drawRect({ x, y: -98, width: 30, height: 96 }, createStyle(COLORS.tape)),
    ),
  ],
};

const RIGID_CONTAINER: CartItem = {
  caption: 'Rigid container',
  shapes: [
    drawRect({ x: -180, y: -130, width: 360, height: 130 }, METAL_STYLE, 12),
    drawRect(
      { x: -190, y: -156, width: 380, height: 40 },
      createStyle(COLORS.steel, COLORS.mutedInk),
      10,
    ),
    drawRect(
      { x: -26, y: -134, width: 52, height: 54 },
      createStyle(COLORS.paper, COLORS.mutedInk),
      6,
    ),
    drawLine('M-80 -80v40H80v-40', COLORS.mutedInk, 8),
  ],
};

function drawCart(shelves: CartItem[][], isNumbered: boolean): string {
  const items = SHELF_LEVELS.flatMap((shelfY, shelfIndex) =>
    COLUMN_CENTERS.map((x, columnIndex) => {
      const item = shelves[shelfIndex]?.[columnIndex];
      if (!item) return '';
      return drawGroup(
        [x, shelfY - 7],
        [
          ...item.shapes,
          drawText(item.caption, [0, 50], { size: 40 }),
          isNumbered ? drawMarker(shelfIndex * 2 + columnIndex + 1, [-212, -170]) : '',
        ],
      );
    }),
  );
  const posts = [CART.left, CART.right].flatMap((x) => [
    drawLine(`M${x} ${CART.top}V${CART.bottom}`, COLORS.steel, 14),
    drawCircle([x, CART.bottom + 24], 26, createStyle(COLORS.lightSteel, COLORS.ink, 14)),
  ]);
  const rails = SHELF_LEVELS.map((y) =>
    drawLine(`M${CART.left} ${y}H${CART.right}`, COLORS.steel, 14),
  );
  return [...posts, ...rails, ...items].join('');
}

function drawChamber(): string {
  const positions: Point[] = [
    [290, 275],
    [850, 275],
    [290, 515],
    [850, 515],
  ];
  return [
    drawLine('M850 620V730H720', COLORS.steel, 30),
    drawRect(
      { x: 90, y: 110, width: 930, height: 510 },
      createStyle(COLORS.paper, COLORS.steel, 22),
      40,
    ),
    drawRect({ x: 1000, y: 80, width: 70, height: 570 }, METAL_STYLE, 16),
    drawLine('M1070 300h36v130h-36', COLORS.mutedInk, 12),
    drawLine('M160 330H950M160 570H950', COLORS.steel, 12),
    drawRect({ x: 810, y: 600, width: 80, height: 26 }, createStyle(COLORS.ink), 6),
    ...positions.map((position, index) => drawMarker(index + 1, position)),
    drawText('Door', [1035, 46], { isBold: true }),
    drawText('Drain', [680, 730], { anchor: 'end', isBold: true }),
  ].join('');
}

export const STERILIZER_CART_IMAGES: ImageSet = {
  'cart-1': drawCart(
    [
      [POUCHES, TOWEL_PACKS],
      [UPRIGHT_BASIN, WRAPPED_TRAY],
    ],
    true,
  ),
  'cart-2': drawCart(
    [
      [RIGID_CONTAINER, RIGID_CONTAINER],
      [TOWEL_PACKS, POUCHES],
    ],
    false,
  ),
  'cart-3': drawChamber(),
};
