import type { Instrument } from '../types';
import abdominalRetractors from './abdominal-retractors.json';
import boneHolders from './bone-holders.json';
import boneRetractors from './bone-retractors.json';
import dissectors from './dissectors.json';
import doubleEndedRetractors from './double-ended-retractors.json';
import elevators from './elevators.json';
import ent from './ent.json';
import fenestratedGraspers from './fenestrated-graspers.json';
import frameRetractors from './frame-retractors.json';
import graspers from './graspers.json';
import gynecologicClamps from './gynecologic-clamps.json';
import gynecologicForceps from './gynecologic-forceps.json';
import hemostats from './hemostats.json';
import hookRetractors from './hook-retractors.json';
import laparoscopic from './laparoscopic.json';
import laparoscopicAccess from './laparoscopic-access.json';
import needleHolders from './needle-holders.json';
import osteotomes from './osteotomes.json';
import probes from './probes.json';
import rongeurs from './rongeurs.json';
import scalpels from './scalpels.json';
import scissors from './scissors.json';
import scissorsFine from './scissors-fine.json';
import scissorsUtility from './scissors-utility.json';
import selfRetainingRetractors from './self-retaining-retractors.json';
import shaftForceps from './shaft-forceps.json';
import springNeedleHolders from './spring-needle-holders.json';
import suction from './suction.json';
import thumbForceps from './thumb-forceps.json';
import thumbForcepsToothed from './thumb-forceps-toothed.json';
import uterineInstruments from './uterine-instruments.json';
import vaginalSpecula from './vaginal-specula.json';
import vascularClamps from './vascular-clamps.json';

const INSTRUMENT_FILES = [
  abdominalRetractors,
  boneHolders,
  boneRetractors,
  dissectors,
  doubleEndedRetractors,
  elevators,
  ent,
  fenestratedGraspers,
  frameRetractors,
  graspers,
  gynecologicClamps,
  gynecologicForceps,
  hemostats,
  hookRetractors,
  laparoscopic,
  laparoscopicAccess,
  needleHolders,
  osteotomes,
  probes,
  rongeurs,
  scalpels,
  scissors,
  scissorsFine,
  scissorsUtility,
  selfRetainingRetractors,
  shaftForceps,
  springNeedleHolders,
  suction,
  thumbForceps,
  thumbForcepsToothed,
  uterineInstruments,
  vaginalSpecula,
  vascularClamps,
];

/** In alphabetical order. */
export const INSTRUMENTS: readonly Instrument[] = (INSTRUMENT_FILES.flat() as Instrument[]).sort(
  (first, second) => (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1),
);
