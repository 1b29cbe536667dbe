import { restartProcess, startProcess } from '@/tests/support/appProcess';
import { NOW_MS } from '@/tests/support/studyFixtures';

it('stores one mark per section of an outline', async () => {
  const app = await startProcess();
  app.setSectionMarked('crcst', 'Section', true);
  app.setSectionMarked('crcst', 'Section', true);
  app.setSectionMarked('cspdt', 'Section', true);
  app.setSectionMarked('cspdt', 'Section', false);
  expect((await restartProcess()).sectionMarksCollection.getValue()).toEqual([
    { outlineId: 'crcst', sectionName: 'Section', markedAt: NOW_MS },
  ]);
});
