import { createLookup } from './createLookup';
import domains from './domains.json';
import outlines from './outlines.json';
import subtopics from './subtopics.json';
import type { Domain, Outline, OutlineId } from './types';

export const DOMAINS = domains as readonly Domain[];
export const findDomain = createLookup(DOMAINS);

const findSubtopic = createLookup(subtopics);

export function getSubtopicName(subtopicId: string): string {
  return findSubtopic(subtopicId)?.name ?? subtopicId;
}

const DOMAIN_OUTLINE: Outline = {
  id: 'domains',
  name: 'Seven domains',
  sections: DOMAINS.map((domain) => ({
    name: domain.shortName,
    weightPct: domain.weightPct,
    subtopics: domain.subtopics,
  })),
};

export const OUTLINES: readonly Outline[] = [DOMAIN_OUTLINE, ...(outlines as Outline[])];

const findOutline = createLookup(OUTLINES);

/** A session with no outline is reported by domain. */
export function getOutline(outlineId: OutlineId | undefined): Outline {
  return findOutline(outlineId) ?? DOMAIN_OUTLINE;
}
