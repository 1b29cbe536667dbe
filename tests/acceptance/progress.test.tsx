import { createSampleHistory } from '@/dev/sampleHistory';
import type { Session } from '@/features/history';

import { launchOnboardedApp, press, pressTab, screen } from '../support/app';
import {
  answerQuestions,
  chooseOption,
  finishSessionEarly,
  getActiveSession,
  getQuestionAt,
} from '../support/session';

function createMockSessions(correctCounts: number[], questionCount = 150): Session[] {
  const { sessions } = createSampleHistory({
    answerCount: 150 * correctCounts.length,
    seed: 'progress',
    nowMs: Date.now(),
    mockInterval: 1,
  });
  return sessions.map((session, index) => ({
    ...session,
    questionIds: session.questionIds.slice(0, questionCount),
    correctCount: correctCounts[index] ?? 0,
  }));
}

async function leaveForProgress(): Promise<void> {
  await press('Close');
  await press('Save and leave');
  await pressTab('Progress');
}

describe('the mock exam trend', () => {
  it('has no chart before the first mock exam', async () => {
    const collections = createSampleHistory({ answerCount: 10, seed: 'one', nowMs: Date.now() });
    await launchOnboardedApp({ url: '/progress', collections });

    expect(screen.getByText('Take a mock exam to start your line')).toBeOnTheScreen();
  });

  it.each([[[105]], [[105, 105, 105]]])('draws %j on the 70%% line', async (correctCounts) => {
    const collections = { sessions: createMockSessions(correctCounts) };
    await launchOnboardedApp({ url: '/progress', collections });

    const chart = screen.getByLabelText(/^Line chart/);
    const dots = chart.findAll((node) => String(node.type) === 'RNSVGCircle');
    const [targetLine] = chart.findAll(
      (node) => String(node.type) === 'RNSVGLine' && node.props.strokeDasharray?.length > 0,
    );
    expect(dots.map((dot) => dot.props.cy)).toEqual(correctCounts.map(() => targetLine?.props.y1));
  });

  it('distinguishes a short form in its text equivalent', async () => {
    const collections = { sessions: createMockSessions([40], 50) };
    await launchOnboardedApp({ url: '/progress', collections });

    expect(screen.getByLabelText(/^Line chart.*short form: 80%$/)).toBeOnTheScreen();
  });
});

it('reopens Results from the session history', async () => {
  const collections = { sessions: createMockSessions([87]) };
  await launchOnboardedApp({ url: '/progress', collections });
  await press('See all sessions');
  await press(/^Mock Exam.*58%$/);

  expect(screen.getByText('87 of 150 correct')).toBeOnTheScreen();
});

it('states domain accuracy in the text equivalent of the bar chart', async () => {
  await launchOnboardedApp({ url: '/domains/storage' });
  await press('Start 20 questions');
  await answerQuestions(['correct', 'wrong', 'correct']);
  await leaveForProgress();

  expect(screen.getByLabelText(/^Bar chart.*Storage & Inventory: 66%/)).toBeOnTheScreen();
});

it('practices the missed questions', async () => {
  await launchOnboardedApp();
  await press(/^Quick Quiz/);
  const missedId = getQuestionAt().id;
  await answerQuestions(['wrong', 'correct']);
  await finishSessionEarly(2);
  await press('Close');
  await pressTab('Progress');
  await press('Missed questions, 1 to review');
  await press('Practice 1 question');

  expect(getActiveSession().questionIds).toEqual([missedId]);
});

it('removes a bookmark from the list after it is opened and unstarred', async () => {
  await launchOnboardedApp();
  await press(/^Quick Quiz/);
  await chooseOption('correct');
  await press('Bookmark');
  const { stem } = getQuestionAt();
  await leaveForProgress();
  await press('Bookmarks, 1 saved');
  await press(new RegExp(stem.slice(0, 40).replace(/\W/g, '.')));
  await press('Remove bookmark');
  await press('Back');

  expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
});
