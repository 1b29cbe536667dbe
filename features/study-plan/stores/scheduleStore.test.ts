import { restartProcess, startProcess } from '@/tests/support/appProcess';
import { createActiveSession, STUDY_REQUEST, TODAY } from '@/tests/support/studyFixtures';

it('schedules the answered questions when their session ends', async () => {
  const activeSession = createActiveSession(STUDY_REQUEST, [true, false]);
  const app = await startProcess({ collections: { activeSession } });
  const listScheduledIds = () => Object.keys(app.questionScheduleCollection.getValue().cards);
  expect(listScheduledIds()).toEqual([]);
  app.submitSession();
  expect(listScheduledIds()).toEqual(STUDY_REQUEST.questionIds.slice(0, 2));
});

it('stores one card per flashcard', async () => {
  const app = await startProcess();
  app.rateFlashcard('term:id', false, TODAY);
  app.rateFlashcard('term:id', true, TODAY);
  expect((await restartProcess()).flashcardScheduleCollection.getValue()).toEqual({
    'term:id': expect.objectContaining({ lastReviewDay: TODAY, dueDay: TODAY + 1 }),
  });
});
