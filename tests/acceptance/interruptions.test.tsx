import { act, fireEvent } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { QUESTIONS } from '@/content';
import { createSession } from '@/features/sessions/utils/sessionTransitions';

import { advanceTime, launchOnboardedApp, press, restartApp, screen } from '../support/app';
import {
  chooseOption,
  getActiveSession,
  getQuestionAt,
  MOCK_EXAM_DURATION_MS,
  startMockExam,
} from '../support/session';

async function advancePastDeadline(): Promise<void> {
  jest.setSystemTime(Date.now() + MOCK_EXAM_DURATION_MS);
  await advanceTime(1000);
}

async function pressAtFixedPosition(name: string | RegExp, timestamp: number): Promise<void> {
  const nativeEvent = { timestamp, pageX: 100, pageY: 400 };
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent });
  await advanceTime(500);
}

describe('during a mock exam', () => {
  beforeEach(async () => {
    await launchOnboardedApp({ scenario: 'subscribed' });
    await startMockExam();
  });

  it('does not let a double tap confirm the dialog that it opens', async () => {
    await restartApp({ scenario: 'subscribed' });
    await pressAtFixedPosition(/^Quick Quiz/, 1_000_000);
    await pressAtFixedPosition('Discard and start new', 1_000_150);

    expect(getActiveSession().kind).toBe('mock');
  });

  it('closes the leave dialog when the time runs out', async () => {
    await press('Close');
    await advancePastDeadline();

    expect(screen.queryByText('Leave the exam?')).toBeNull();
  });

  it('defers "Time is up" until an open overlay has closed', async () => {
    await restartApp({ url: '/instruments/kelly', scenario: 'subscribed' });
    await press(/Enlarge picture$/);
    await advancePastDeadline();
    expect(screen.queryByText('Time is up')).toBeNull();

    await press('Close');

    expect(screen.getByText('Time is up')).toBeOnTheScreen();
  });

  it('hides the answer of a question in the exam', async () => {
    const { id, explanation } = getQuestionAt();
    await restartApp({ url: `/questions/${id}`, scenario: 'subscribed' });

    expect(screen.getByText(/in the test you are taking/)).toBeOnTheScreen();
    expect(screen.queryByText(explanation)).toBeNull();
  });
});

it('returns to the one session screen when resuming from a linked card', async () => {
  const questionIds = QUESTIONS.filter(({ cardId }) => cardId)
    .slice(0, 1)
    .map(({ id }) => id);
  const request = { kind: 'quick', mode: 'study', title: 'Quick Quiz', questionIds } as const;
  const collections = { activeSession: createSession(request, 'resumed', Date.now()) };
  await launchOnboardedApp({ scenario: 'subscribed', collections });
  await press(/^Continue session/);
  await chooseOption('correct');
  await press(/^Card: /, 'link');
  await press(/^Practice \d+ question/);
  await press('Resume');
  await press('See results');
  await press('Close');

  expect(screen).toHavePathname('/');
});

if (Platform.OS === 'android') {
  it('asks before the Android back button leaves a session', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchOnboardedApp();
    await startMockExam();

    const [, handleBackPress] = addEventListener.mock.lastCall ?? [];
    act(() => void handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.getByText('Leave the exam?')).toBeOnTheScreen();
  });
}
