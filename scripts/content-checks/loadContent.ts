import { ContentReader } from './contentReader';
import {
  cardSchema,
  domainSchema,
  instrumentSchema,
  outlineSchema,
  questionSchema,
  sourceSchema,
  subtopicSchema,
  termSchema,
} from './schemas';

export type Content = ReturnType<typeof loadContent>['content'];
export type Question = Content['questions'][number];
export type Card = Content['cards'][number];
export type Term = Content['terms'][number];
export type Instrument = Content['instruments'][number];

/** Loads every content file. Records that fail their schema are reported and omitted. */
export function loadContent(rootDirectory: string) {
  const reader = new ContentReader(rootDirectory);
  const content = {
    subtopics: reader.readRecords('content/subtopics.json', subtopicSchema),
    domains: reader.readRecords('content/domains.json', domainSchema),
    outlines: reader.readRecords('content/outlines.json', outlineSchema),
    sources: reader.readRecords('content/sources.json', sourceSchema),
    cards: reader.readRecords('content/cards.json', cardSchema),
    terms: reader.readRecords('content/terms.json', termSchema),
    questions: reader.readDirectoryRecords('content/questions', questionSchema),
    instruments: reader.readDirectoryRecords('content/instruments', instrumentSchema),
    imageSizes: reader.readImageSizes('assets'),
  };
  return { content, loadFailures: reader.failures };
}
