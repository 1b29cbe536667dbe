import type { Content } from './loadContent';
import { listOutlines } from './outlines';
import { checkExactCount, checkReferences } from './validators';

/** Checks that the domains and each outline partition the subtopics and weigh 100% in total. */
export function checkOutlines(content: Content): string[] {
  return listOutlines(content).flatMap(({ id, sections }) => {
    const weightSum = sections.reduce((sum, section) => sum + section.weightPct, 0);
    const listedIds = sections.flatMap((section) => section.subtopics);
    return [
      ...checkExactCount(`outline ${id} weightPct sum`, weightSum, 100),
      ...checkReferences(`outline ${id} subtopics`, listedIds, content.subtopics),
      ...content.subtopics.flatMap((subtopic) =>
        checkExactCount(
          `outline ${id} entries for subtopic ${subtopic.id}`,
          listedIds.filter((listedId) => listedId === subtopic.id).length,
          1,
        ),
      ),
    ];
  });
}
