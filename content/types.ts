export type DomainId =
  | 'decontamination'
  | 'packaging'
  | 'sterilization'
  | 'equipment'
  | 'storage'
  | 'documentation'
  | 'relations';

export interface Domain {
  id: DomainId;
  name: string;
  shortName: string;
  weightPct: number;
  /** Subtopic ids. */
  subtopics: string[];
}

export const OUTLINE_IDS = ['domains', 'crcst', 'cspdt'] as const;
export type OutlineId = (typeof OUTLINE_IDS)[number];

export interface OutlineSection {
  name: string;
  weightPct: number;
  subtopics: string[];
}

/** A partition of all subtopics into weighted sections. */
export interface Outline {
  id: OutlineId;
  name: string;
  sections: OutlineSection[];
}

/** What a session can ask: a question of the bank, or one derived from an instrument. */
export interface Question {
  id: string;
  stem: string;
  options: string[];
  correctIndex: number;
  explanation: string;
  /** In the order of `options`. */
  optionRationales: string[];
  free: boolean;
  termIds: string[];
  imageRef?: string;
  /** The image's accessibility label. It must not reveal the answer. */
  imageDescription?: string;
  cardId?: string;
  sourceId?: string;
  domainId?: DomainId;
  /** Set only on a question derived from an instrument. */
  instrumentId?: string;
}

export interface BankQuestion extends Question {
  domainId: DomainId;
  subtopic: string;
  isScenario: boolean;
  sourceId: string;
}

export type CardBody = 'standards' | 'safety' | 'device' | 'infection';

export interface RegulationCard {
  id: string;
  body: CardBody;
  title: string;
  points: string[];
  parameters: { label: string; value: string }[];
  examTip: string;
  free: boolean;
  sourceId: string;
}

export interface Term {
  id: string;
  term: string;
  /** Empty unless `term` is an acronym. */
  expansion: string;
  definition: string;
  examContext: string;
  aliases: string[];
}

export interface Source {
  id: string;
  title: string;
  publisher: string;
}

export type InstrumentCategory =
  | 'hemostats'
  | 'graspers'
  | 'thumbForceps'
  | 'scissors'
  | 'needleHolders'
  | 'scalpels'
  | 'handRetractors'
  | 'selfRetractors'
  | 'suction'
  | 'orthopedic'
  | 'spine'
  | 'gynecologic'
  | 'vascular'
  | 'ent'
  | 'laparoscopic'
  | 'general';

export interface Instrument {
  id: string;
  name: string;
  aliases: string[];
  category: InstrumentCategory;
  use: string;
  lengthMm: number;
  /** Estimated from the volume of the 3D model. */
  weightGrams: number;
  notes: string;
  /** The first is the feature that separates the instrument from its look-alikes. */
  distinguishingFeatures: string[];
  inspectionPoints: string[];
  similarInstrumentIds: string[];
  imageRef: string;
}
