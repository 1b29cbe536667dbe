/** Drawing primitives shared by every question image. All lengths are canvas pixels. */
const CANVAS = { width: 1200, height: 800 };
export const CENTER_X = CANVAS.width / 2;
export const CENTER_Y = CANVAS.height / 2;

export const COLORS = {
  background: '#F2F5F8',
  paper: '#FFFFFF',
  ink: '#17232F',
  mutedInk: '#4F6070',
  border: '#BAC6D2',
  tint: '#E3EAF1',
  steel: '#8797A7',
  lightSteel: '#CFD8E1',
  accent: '#14568C',
  wrap: '#93C2E8',
  lightWrap: '#C5DFF5',
  darkWrap: '#4F8DBF',
  tape: '#F1E4BF',
  red: '#D3222A',
  yellow: '#F4CF3A',
  purple: '#54278F',
};

/** SVG content by `imageRef`. */
export type ImageSet = Record<string, string>;

export type Point = readonly [x: number, y: number];

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

type Attributes = Record<string, string | number>;

interface TextOptions {
  /** The smallest size, 40, is about 12 px on a phone. */
  size?: 40 | 44 | 48 | 56 | 64 | 80 | 140;
  anchor?: 'start' | 'middle' | 'end';
  color?: string;
  isBold?: boolean;
  isMonospace?: boolean;
}

export function drawElement(name: string, attributes: Attributes, children: string[] = []): string {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) => `${key}="${value}"`)
    .join(' ');
  return `<${name} ${attributeText}>${children.join('')}</${name}>`;
}

export function createStyle(fill: string, stroke = 'none', strokeWidth = 4): Attributes {
  return { fill, stroke, 'stroke-width': strokeWidth };
}

export function drawRect(box: Box, style: Attributes, cornerRadius = 0): string {
  return drawElement('rect', { ...box, rx: cornerRadius, ...style });
}

export function drawCircle([cx, cy]: Point, radius: number, style: Attributes): string {
  return drawElement('circle', { cx, cy, r: radius, ...style });
}

export function drawPath(pathData: string, style: Attributes): string {
  return drawElement('path', { d: pathData, ...style });
}

export function drawLine(pathData: string, color: string, strokeWidth = 4): string {
  return drawPath(pathData, createStyle('none', color, strokeWidth));
}

export function drawDashedLine(pathData: string, color: string): string {
  return drawPath(pathData, { ...createStyle('none', color), 'stroke-dasharray': '14 14' });
}

/** Draws `text` vertically centered on the point. */
export function drawText(text: string, [x, y]: Point, options: TextOptions = {}): string {
  const { size = 44, anchor = 'middle', color = COLORS.ink, isBold, isMonospace } = options;
  const attributes = {
    x,
    y: y + size * 0.35,
    fill: color,
    'text-anchor': anchor,
    'font-size': size,
    'font-weight': isBold ? 700 : 400,
    'font-family': isMonospace
      ? 'Liberation Mono, monospace'
      : 'Liberation Sans, Arial, sans-serif',
  };
  return drawElement('text', attributes, [text]);
}

export function drawGroup([x, y]: Point, children: string[], transform = ''): string {
  return drawElement('g', { transform: `translate(${x} ${y}) ${transform}` }, children);
}

export function drawPanel(box: Box): string {
  return drawRect(box, createStyle(COLORS.paper, COLORS.border), 20);
}

/** Draws the numbered badge that an answer option refers to. */
export function drawMarker(markerNumber: number, center: Point): string {
  return [
    drawCircle(center, 38, createStyle(COLORS.accent, COLORS.paper)),
    drawText(String(markerNumber), center, { size: 48, color: COLORS.paper, isBold: true }),
  ].join('');
}

export function drawArrow(start: Point, end: Point, strokeWidth = 6): string {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const length = Math.hypot(deltaX, deltaY);
  const headLength = strokeWidth * 3;
  const shapes = [
    drawLine(`M0 0H${length - headLength}`, COLORS.accent, strokeWidth),
    drawPath(
      `M${length} 0l${-headLength} ${headLength * 0.65}v${-headLength * 1.3}z`,
      createStyle(COLORS.accent),
    ),
  ];
  return drawGroup(start, shapes, `rotate(${(Math.atan2(deltaY, deltaX) * 180) / Math.PI})`);
}

export const GRID_CELL = { x: 0, y: 0, width: 520, height: 320 };

/** Lays out four numbered panels; each cell is drawn in `GRID_CELL` coordinates. */
export function drawNumberedGrid(cells: string[]): string {
  return cells
    .map((cell, index) =>
      drawGroup(
        [index % 2 === 0 ? 55 : 635, index < 2 ? 60 : 440],
        [drawPanel(GRID_CELL), cell, drawMarker(index + 1, [12, 8])],
      ),
    )
    .join('');
}

export function createSvgDocument(content: string): string {
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    ...CANVAS,
    'xml:space': 'preserve',
    'stroke-linejoin': 'round',
    'stroke-linecap': 'round',
  };
  const background = drawRect({ x: 0, y: 0, ...CANVAS }, createStyle(COLORS.background));
  return drawElement('svg', attributes, [background, content]);
}
