import type { Card, Content, Instrument, Question, Term } from './loadContent';

export function createQuestion(overrides: Partial<Question> = {}): Question {
  return {
    filePath: 'content/questions/sterilization/steam.json',
    id: 'st-1',
    domainId: 'sterilization',
    subtopic: 'steam',
    stem: 'Which phase of a steam cycle removes air?',
    options: ['Conditioning', 'Exposure', 'Exhaust', 'Drying'],
    correctIndex: 0,
    explanation: 'Air is removed before exposure.',
    optionRationales: ['Removes air.', 'Kills microbes.', 'Releases steam.', 'Removes moisture.'],
    isScenario: false,
    free: false,
    cardId: 'gravity',
    termIds: ['bi'],
    sourceId: 'cdc',
    ...overrides,
  };
}

export function createQuestions(
  count: number,
  getOverrides: (index: number) => Partial<Question> = () => ({}),
): Question[] {
  return Array.from({ length: count }, (_item, index) =>
    createQuestion({ id: `st-${index}`, ...getOverrides(index) }),
  );
}

export function createCard(overrides: Partial<Card> = {}): Card {
  return {
    filePath: 'content/cards.json',
    id: 'gravity',
    body: 'standards',
    title: 'Gravity cycles',
    points: ['Steam enters.', 'Air sinks.', 'Air drains.'],
    parameters: [{ label: 'Exposure', value: '30 minutes' }],
    examTip: 'Read the temperature.',
    free: false,
    sourceId: 'cdc',
    ...overrides,
  };
}

export function createTerm(overrides: Partial<Term> = {}): Term {
  return {
    filePath: 'content/terms.json',
    id: 'bi',
    term: 'BI',
    expansion: 'Biological indicator',
    definition: 'A vial of spores.',
    examContext: 'Growth means failure.',
    aliases: [],
    ...overrides,
  };
}

export function createInstrument(overrides: Partial<Instrument> = {}): Instrument {
  return {
    filePath: 'content/instruments/hemostats.json',
    id: 'kelly',
    name: 'Kelly forceps',
    aliases: [],
    category: 'hemostats',
    use: 'Clamps vessels.',
    lengthMm: 140,
    weightGrams: 28,
    notes: '',
    distinguishingFeatures: ['Half-serrated jaws'],
    inspectionPoints: ['Box lock'],
    similarInstrumentIds: ['crile'],
    imageRef: 'kelly',
    ...overrides,
  };
}

export function createOutline(
  sections: Content['outlines'][number]['sections'],
): Content['outlines'][number] {
  return { filePath: 'content/outlines.json', id: 'crcst', name: 'CRCST', sections };
}

/** Creates content with one domain and one subtopic, in which every reference resolves. */
export function createContent(overrides: Partial<Content> = {}): Content {
  return {
    subtopics: [{ filePath: 'content/subtopics.json', id: 'steam', name: 'Steam' }],
    domains: [
      {
        filePath: 'content/domains.json',
        id: 'sterilization',
        name: 'Sterilization',
        shortName: 'Sterilization',
        weightPct: 100,
        subtopics: ['steam'],
      },
    ],
    outlines: [],
    sources: [
      { filePath: 'content/sources.json', id: 'cdc', title: 'Guideline', publisher: 'CDC' },
    ],
    cards: [createCard()],
    terms: [createTerm()],
    questions: [createQuestion()],
    instruments: [],
    imageSizes: new Map(),
    ...overrides,
  };
}
