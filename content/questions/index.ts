import type { BankQuestion } from '../types';
import microbiology from './decontamination/microbiology.json';
import infectionPrevention from './decontamination/infection-prevention.json';
import pointOfUse from './decontamination/point-of-use.json';
import cleaningChemicals from './decontamination/cleaning-chemicals.json';
import waterQuality from './decontamination/water-quality.json';
import manualCleaning from './decontamination/manual-cleaning.json';
import mechanicalCleaning from './decontamination/mechanical-cleaning.json';
import disinfection from './decontamination/disinfection.json';
import flexibleEndoscopes from './decontamination/flexible-endoscopes.json';
import specialProcessing from './decontamination/special-processing.json';
import anatomy from './packaging/anatomy.json';
import instrumentIdentification from './packaging/instrument-identification.json';
import instrumentInspection from './packaging/instrument-inspection.json';
import complexInstruments from './packaging/complex-instruments.json';
import setAssembly from './packaging/set-assembly.json';
import wrapping from './packaging/wrapping.json';
import peelPouches from './packaging/peel-pouches.json';
import rigidContainers from './packaging/rigid-containers.json';
import packageLabeling from './packaging/package-labeling.json';
import steamPrinciples from './sterilization/steam-principles.json';
import steamCycles from './sterilization/steam-cycles.json';
import loadingUnloading from './sterilization/loading-unloading.json';
import chemicalMonitoring from './sterilization/chemical-monitoring.json';
import airRemovalTests from './sterilization/air-removal-tests.json';
import biologicalMonitoring from './sterilization/biological-monitoring.json';
import immediateUse from './sterilization/immediate-use.json';
import hydrogenPeroxide from './sterilization/hydrogen-peroxide.json';
import ethyleneOxide from './sterilization/ethylene-oxide.json';
import processFailures from './sterilization/process-failures.json';
import equipmentTypes from './equipment/equipment-types.json';
import equipmentCleaning from './equipment/equipment-cleaning.json';
import equipmentMaintenance from './equipment/equipment-maintenance.json';
import equipmentTracking from './equipment/equipment-tracking.json';
import sterileStorage from './storage/sterile-storage.json';
import shelfLife from './storage/shelf-life.json';
import sterileTransport from './storage/sterile-transport.json';
import inventoryControl from './storage/inventory-control.json';
import receiving from './storage/receiving.json';
import sterilizationRecords from './documentation/sterilization-records.json';
import departmentDesign from './documentation/department-design.json';
import workerSafety from './documentation/worker-safety.json';
import chemicalSafety from './documentation/chemical-safety.json';
import regulations from './documentation/regulations.json';
import quality from './documentation/quality.json';
import trackingTraining from './documentation/tracking-training.json';
import communication from './relations/communication.json';
import customerService from './relations/customer-service.json';
import teamwork from './relations/teamwork.json';
import ethics from './relations/ethics.json';
import privacy from './relations/privacy.json';
import medicalTerminology from './relations/medical-terminology.json';
import professionalDevelopment from './relations/professional-development.json';

const QUESTION_FILES = [
  microbiology,
  infectionPrevention,
  pointOfUse,
  cleaningChemicals,
  waterQuality,
  manualCleaning,
  mechanicalCleaning,
  disinfection,
  flexibleEndoscopes,
  specialProcessing,
  anatomy,
  instrumentIdentification,
  instrumentInspection,
  complexInstruments,
  setAssembly,
  wrapping,
  peelPouches,
  rigidContainers,
  packageLabeling,
  steamPrinciples,
  steamCycles,
  loadingUnloading,
  chemicalMonitoring,
  airRemovalTests,
  biologicalMonitoring,
  immediateUse,
  hydrogenPeroxide,
  ethyleneOxide,
  processFailures,
  equipmentTypes,
  equipmentCleaning,
  equipmentMaintenance,
  equipmentTracking,
  sterileStorage,
  shelfLife,
  sterileTransport,
  inventoryControl,
  receiving,
  sterilizationRecords,
  departmentDesign,
  workerSafety,
  chemicalSafety,
  regulations,
  quality,
  trackingTraining,
  communication,
  customerService,
  teamwork,
  ethics,
  privacy,
  medicalTerminology,
  professionalDevelopment,
];

export const QUESTIONS = QUESTION_FILES.flat() as readonly BankQuestion[];
