const COMBINING_MARKS = /[\u0300-\u036f]/g;
const HYPHENS_AND_SPACES = /[\s\u00ad\u2010-\u2015\u2212-]+/g;
const SINGLE_QUOTES = /[\u2018\u2019\u02bc]/g;
const DOUBLE_QUOTES = /[\u201c\u201d]/g;
const WORD_SEPARATORS = /([ /(["])/;

/** Folds case, accents, quotes, hyphens and white space. Other punctuation stays as text. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(SINGLE_QUOTES, "'")
    .replace(DOUBLE_QUOTES, '"')
    .replace(HYPHENS_AND_SPACES, ' ')
    .trim()
    .toLowerCase();
}

export interface SearchFields {
  /** The item's own name first, then its other names. */
  names: readonly string[];
  description?: string;
}

interface SearchText {
  spaced: string;
  /** Without spaces, so that "prevac", "pre-vac" and "pre vac" match one another. */
  compact: string;
}

interface SearchEntry {
  names: SearchText[];
  description: SearchText;
}

function toSearchText(text: string): SearchText {
  const spaced = normalizeSearchText(text);
  return { spaced, compact: spaced.replace(/ /g, '') };
}

/** True when `query` occurs in `text` from the start of a word, whatever the spacing. */
function matchesAtWordStart(text: SearchText, query: SearchText): boolean {
  if (!text.compact.includes(query.compact)) return false;
  let offset = 0;
  return text.spaced.split(WORD_SEPARATORS).some((token) => {
    const isMatch = text.compact.startsWith(query.compact, offset);
    if (token !== ' ') offset += token.length;
    return isMatch;
  });
}

/** True when each word of `query` starts a word of one of `texts`, in any order. */
function matchesEveryWord(texts: readonly SearchText[], query: SearchText): boolean {
  return query.spaced
    .split(' ')
    .every((word) =>
      texts.some((text) => matchesAtWordStart(text, { spaced: word, compact: word })),
    );
}

/** The possible singulars of a query that ends in a plural: "lumens", "pouches", "biopsies". */
function listSingularForms({ spaced }: SearchText): SearchText[] {
  const forms = [
    spaced.replace(/([a-z]{2}[a-rt-z])s$/, '$1'),
    spaced.replace(/(ch|sh|ss|x)es$/, '$1'),
    spaced.replace(/([a-z]{2})ies$/, '$1y'),
  ];
  return forms.filter((form) => form !== spaced).map(toSearchText);
}

/** From the best kind of match to the weakest. */
const MATCH_TESTS: ((entry: SearchEntry, query: SearchText) => boolean)[] = [
  ({ names }, query) => names[0]?.compact === query.compact,
  ({ names }, query) => names.some((name) => name.compact === query.compact),
  ({ names }, query) => Boolean(names[0]?.compact.startsWith(query.compact)),
  ({ names }, query) => names.some((name) => name.compact.startsWith(query.compact)),
  ({ names }, query) => names.some((name) => matchesAtWordStart(name, query)),
  ({ names }, query) => names.some((name) => name.spaced.includes(query.spaced)),
  ({ names }, query) => matchesEveryWord(names, query),
  ({ description }, query) => matchesAtWordStart(description, query),
  ({ description }, query) => description.spaced.includes(query.spaced),
];

/** Returns a search that ranks its matches, and returns every item for a blank query. */
export function createSearch<Item extends object>(
  getFields: (item: Item) => SearchFields,
): (items: readonly Item[], query: string) => Item[] {
  const entriesByItem = new WeakMap<Item, SearchEntry>();

  function getEntry(item: Item): SearchEntry {
    const cachedEntry = entriesByItem.get(item);
    if (cachedEntry) return cachedEntry;
    const { names, description = '' } = getFields(item);
    const entry = { names: names.map(toSearchText), description: toSearchText(description) };
    entriesByItem.set(item, entry);
    return entry;
  }

  return (items, queryText) => {
    const query = toSearchText(queryText);
    if (query.compact === '') return [...items];
    const queries = [query, ...listSingularForms(query)];
    const itemsByRank = MATCH_TESTS.map((): Item[] => []);
    for (const item of items) {
      const entry = getEntry(item);
      const isExact = MATCH_TESTS[0]?.(entry, query);
      const rank = MATCH_TESTS.findIndex((isMatch) => queries.some((form) => isMatch(entry, form)));
      if (isExact) itemsByRank[0]?.unshift(item);
      else itemsByRank[rank]?.push(item);
    }
    return itemsByRank.flat();
  };
}
