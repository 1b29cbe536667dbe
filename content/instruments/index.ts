import type { Instrument } from '../types';
import fenestratedGraspers from './fenestrated-graspers.json';
import graspers from './graspers.json';
import gynecologicClamps from './gynecologic-clamps.json';
import hemostats from './hemostats.json';
import needleHolders from './needle-holders.json';
import scissors from './scissors.json';
import selfRetainingRetractors from './self-retaining-retractors.json';
import springNeedleHolders from './spring-needle-holders.json';
import vascularClamps from './vascular-clamps.json';

const INSTRUMENT_FILES = [
  fenestratedGraspers,
  graspers,
  gynecologicClamps,
  hemostats,
  needleHolders,
  scissors,
  selfRetainingRetractors,
  springNeedleHolders,
  vascularClamps,
];

export const INSTRUMENTS = INSTRUMENT_FILES.flat() as readonly Instrument[];
