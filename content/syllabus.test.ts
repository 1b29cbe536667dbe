import { DOMAINS, getOutline, getSubtopicName } from './syllabus';
import { OUTLINE_IDS } from './types';

it.each(OUTLINE_IDS)('finds the outline %s', (outlineId) => {
  expect(getOutline(outlineId).id).toBe(outlineId);
});

it('falls back to the domains for a session with no outline', () => {
  expect(getOutline(undefined).sections.map(({ subtopics }) => subtopics)).toEqual(
    DOMAINS.map(({ subtopics }) => subtopics),
  );
});

it('names every subtopic', () => {
  const subtopicIds = DOMAINS.flatMap(({ subtopics }) => subtopics);
  expect(subtopicIds.filter((id) => getSubtopicName(id) === id)).toEqual([]);
});
