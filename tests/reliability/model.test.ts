import fc from 'fast-check';

import { createSeededRandom } from '@/shared/utils/random';
import { startProcess, terminateProcess } from '@/tests/support/appProcess';
import { device } from '@/tests/support/device';
import { NOW_MS, PROPERTY_OPTIONS } from '@/tests/support/studyFixtures';

import { commandArbitrary, restartCommand } from './commands';
import { LearnerModel } from './learnerModel';

async function createInitialState() {
  await terminateProcess();
  device.storage.reset();
  jest.setSystemTime(NOW_MS);
  jest.spyOn(Math, 'random').mockImplementation(createSeededRandom('model'));
  return { model: new LearnerModel(), real: { app: await startProcess(), hasStorageFault: false } };
}

afterEach(() => jest.restoreAllMocks());

it('loses and doubles no saved answer, and keeps at most one session in progress', async () => {
  const commandsArbitrary = fc.commands([commandArbitrary], { maxCommands: 100, size: 'max' });
  await fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) => {
      const state = await createInitialState();
      await fc.asyncModelRun(() => state, [...commands, restartCommand]);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 40 },
  );
});
