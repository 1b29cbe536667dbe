import { checkOutlines } from './checkOutlines';
import { createContent, createOutline } from './testFixtures';

function checkSections(...sections: [weightPct: number, subtopics: string[]][]) {
  const outline = createOutline(
    sections.map(([weightPct, subtopics]) => ({ name: 'Section', weightPct, subtopics })),
  );
  return checkOutlines(createContent({ outlines: [outline] }));
}

it('accepts a partition whose weights sum to 100', () => {
  expect(checkSections([100, ['steam']])).toEqual([]);
});

it('reports weights that do not sum to 100', () => {
  expect(checkSections([99, ['steam']])).toEqual([
    'outline crcst weightPct sum: found 99, expected 100',
  ]);
});

it('reports a subtopic in two sections', () => {
  expect(checkSections([50, ['steam']], [50, ['steam']])).toEqual([
    'outline crcst entries for subtopic steam: found 2, expected 1',
  ]);
});

it('reports an unknown subtopic', () => {
  expect(checkSections([100, ['steam', 'water']])).toEqual([
    'outline crcst subtopics: unknown id "water"',
  ]);
});

it('reports a subtopic in no domain', () => {
  expect(checkOutlines(createContent({ domains: [] }))).toContain(
    'outline domains entries for subtopic steam: found 0, expected 1',
  );
});
