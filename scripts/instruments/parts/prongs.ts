import { createTube } from '../geometry/sweeps';
import type { Shape } from '../geometry/shape';
import { repeatShape } from '../geometry/transforms';

interface ProngOptions {
  /** Where the prongs leave the jaw, heading along +x. */
  base: { x: number; y: number };
  tipX: number;
  count: number;
  /** Distance between neighboring prongs along z. */
  spacing: number;
  radius?: number;
}

/** A row of sharp prongs that curve from `base` to just past the closing plane y = 0. */
export function createProngs({ base, tipX, count, spacing, radius = 0.9 }: ProngOptions): Shape {
  const prong = createTube({
    path: [
      { ...base, radius },
      { x: (base.x + tipX) / 2, y: base.y + 0.2 },
      { x: tipX - 0.5, y: base.y * 0.7, radius: radius * 0.75 },
      { x: tipX, y: -0.6, radius: 0.1 },
    ],
  });
  return repeatShape(prong, { count, step: { z: spacing }, isCentered: true });
}
