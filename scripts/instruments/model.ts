import type { Shape } from './geometry/shape';
import type { Point } from './geometry/vector';

/** Degrees. `tilt` 0 looks down from +z and 90 looks from -y; a negative `yaw` faces the tip. */
interface ViewAngles {
  tilt: number;
  yaw: number;
}

export const VIEW_PRESETS = {
  top: { tilt: 12, yaw: 0 },
  overview: { tilt: 24, yaw: 0 },
  oblique: { tilt: 52, yaw: 0 },
  side: { tilt: 85, yaw: 0 },
  tip: { tilt: 50, yaw: -36 },
  end: { tilt: 70, yaw: -60 },
} satisfies Record<string, ViewAngles>;

export type View = keyof typeof VIEW_PRESETS | ViewAngles;

export interface DetailView {
  /** `tip` and `handle` frame the +x and -x end; a point is placed at the panel's center. */
  target: 'tip' | 'handle' | Point;
  /** Millimeters across the panel. */
  width: number;
  view: View;
  /** Replaces the model's shape in this panel, to show another pose or a single part. */
  shape?: Shape;
}

export interface InstrumentModel {
  /** Drawn in the overview and the thumbnail, and integrated for the weight estimate. */
  shape: Shape;
  view?: View;
  /** The left panel, 700 by 304 pixels. */
  wideDetail: DetailView;
  /** The right panel, 452 by 304 pixels. */
  closeDetail: DetailView;
}

/** The `instruments` export of a family file: model builders by instrument id. */
export type InstrumentFamily = Record<string, () => InstrumentModel>;
