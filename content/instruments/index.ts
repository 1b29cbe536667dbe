import type { Instrument } from '../types';
import graspers from './graspers.json';
import hemostats from './hemostats.json';
import scissors from './scissors.json';
import selfRetainingRetractors from './self-retaining-retractors.json';

const INSTRUMENT_FILES = [graspers, hemostats, scissors, selfRetainingRetractors];

export const INSTRUMENTS = INSTRUMENT_FILES.flat() as readonly Instrument[];
