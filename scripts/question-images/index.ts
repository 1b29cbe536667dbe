import { BIOLOGICAL_INDICATOR_IMAGES } from './biological-indicators';
import { BOWIE_DICK_IMAGES } from './bowie-dick-sheets';
import { CYCLE_GRAPH_IMAGES } from './cycle-graphs';
import { HAZARD_PICTOGRAM_IMAGES } from './hazard-pictograms';
import { INDICATOR_STRIP_IMAGES } from './indicator-strips';
import { LABEL_SYMBOL_IMAGES } from './label-symbols';
import { LABEL_IMAGES } from './labels';
import { LOG_IMAGES } from './logs';
import { PEEL_POUCH_IMAGES } from './peel-pouches';
import { PRINTOUT_IMAGES } from './printouts';
import { ROOM_PRESSURE_IMAGES } from './room-pressure';
import { SHELF_CLEARANCE_IMAGES } from './shelf-clearances';
import { STERILIZER_CART_IMAGES } from './sterilizer-carts';
import type { ImageSet } from './svg';
import { WRAP_IMAGES } from './wraps';

export const QUESTION_DRAWINGS: ImageSet = {
  ...BIOLOGICAL_INDICATOR_IMAGES,
  ...BOWIE_DICK_IMAGES,
  ...CYCLE_GRAPH_IMAGES,
  ...HAZARD_PICTOGRAM_IMAGES,
  ...INDICATOR_STRIP_IMAGES,
  ...LABEL_SYMBOL_IMAGES,
  ...LABEL_IMAGES,
  ...LOG_IMAGES,
  ...PEEL_POUCH_IMAGES,
  ...PRINTOUT_IMAGES,
  ...ROOM_PRESSURE_IMAGES,
  ...SHELF_CLEARANCE_IMAGES,
  ...STERILIZER_CART_IMAGES,
  ...WRAP_IMAGES,
};
