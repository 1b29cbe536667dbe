import { z } from 'zod/v3';

import type { OutlineId } from '@/content';
import { createCollection } from '@/shared/services/storage';

import { sectionMarkSchema, type SectionMark } from '../types';

export const sectionMarksCollection = createCollection<readonly SectionMark[]>({
  key: 'sectionMarks',
  displayName: 'marked weak sections',
  schema: z.array(sectionMarkSchema),
  defaultValue: [],
});

export function setSectionMarked(
  outlineId: OutlineId,
  sectionName: string,
  isMarked: boolean,
): void {
  const otherMarks = sectionMarksCollection
    .getValue()
    .filter((mark) => mark.outlineId !== outlineId || mark.sectionName !== sectionName);
  void sectionMarksCollection.setValue(
    isMarked ? [...otherMarks, { outlineId, sectionName, markedAt: Date.now() }] : otherMarks,
  );
}
