import type { Instrument } from '../types';
import fenestratedGraspers from './fenestrated-graspers.json';
import graspers from './graspers.json';
import gynecologicClamps from './gynecologic-clamps.json';
import hemostats from './hemostats.json';
import needleHolders from './needle-holders.json';
import probes from './probes.json';
import scalpels from './scalpels.json';
import scissors from './scissors.json';
import scissorsFine from './scissors-fine.json';
import scissorsUtility from './scissors-utility.json';
import selfRetainingRetractors from './self-retaining-retractors.json';
import springNeedleHolders from './spring-needle-holders.json';
import suction from './suction.json';
import thumbForceps from './thumb-forceps.json';
import thumbForcepsToothed from './thumb-forceps-toothed.json';
import vascularClamps from './vascular-clamps.json';

const INSTRUMENT_FILES = [
  fenestratedGraspers,
  graspers,
  gynecologicClamps,
  hemostats,
  needleHolders,
  probes,
  scalpels,
  scissors,
  scissorsFine,
  scissorsUtility,
  selfRetainingRetractors,
  springNeedleHolders,
  suction,
  thumbForceps,
  thumbForcepsToothed,
  vascularClamps,
];

export const INSTRUMENTS = INSTRUMENT_FILES.flat() as readonly Instrument[];
