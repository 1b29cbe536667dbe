import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ContentReader } from './contentReader';
import { subtopicSchema } from './schemas';

const RECORD = { id: 'steam', name: 'Steam' };

let rootDirectory: string;
let reader: ContentReader;

function writeFixture(filePath: string, text: string) {
  mkdirSync(path.dirname(path.join(rootDirectory, filePath)), { recursive: true });
  writeFileSync(path.join(rootDirectory, filePath), text);
}

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'content-reader-'));
  reader = new ContentReader(rootDirectory);
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

it('reports an invalid record by index and field, and returns the valid ones', () => {
  writeFixture('a.json', JSON.stringify([RECORD, { id: 'water' }]));
  expect(reader.readRecords('a.json', subtopicSchema)).toEqual([{ ...RECORD, filePath: 'a.json' }]);
  expect(reader.failures).toEqual(['a.json[1].name: Required']);
});

it.each([
  ['[', 'SyntaxError'],
  ['{}', 'expected a JSON array'],
])('reports a file containing %s', (text, expected) => {
  writeFixture('a.json', text);
  reader.readRecords('a.json', subtopicSchema);
  expect(reader.failures).toEqual([expect.stringContaining(`a.json: ${expected}`)]);
});

it('reports a missing file', () => {
  reader.readRecords('a.json', subtopicSchema);
  expect(reader.failures).toEqual([expect.stringContaining('ENOENT')]);
});

it('reads only the JSON files of a nested directory', () => {
  writeFixture('a/b/c.json', JSON.stringify([RECORD]));
  writeFixture('a/index.ts', JSON.stringify([RECORD]));
  expect(reader.readDirectoryRecords('a', subtopicSchema)).toEqual([
    { ...RECORD, filePath: 'a/b/c.json' },
  ]);
});

it('returns no records for a missing directory', () => {
  expect(reader.readDirectoryRecords('a', subtopicSchema)).toEqual([]);
});

it('reads image sizes in bytes', () => {
  writeFixture('assets/questions/a.webp', '12345');
  expect([...reader.readImageSizes('assets')]).toEqual([['assets/questions/a.webp', 5]]);
});
