import type { Content, Question } from './loadContent';

type Outline = Pick<Content['outlines'][number], 'id' | 'name' | 'sections'>;

/** Returns every weighting that a mock exam can use: the domains, then each exam outline. */
export function listOutlines({ domains, outlines }: Content): Outline[] {
  return [{ id: 'domains', name: 'Domains', sections: domains }, ...outlines];
}

export function countQuestions(questions: Question[], subtopics: string[]): number {
  return questions.filter((question) => subtopics.includes(question.subtopic)).length;
}
