import { fireEvent } from 'expo-router/testing-library';
import { AccessibilityInfo, Modal } from 'react-native';

import { CARDS, TERMS } from '@/content';
import { createSampleHistory } from '@/dev/sampleHistory';

import { advanceTime, launchOnboardedApp, press, screen } from '../support/app';
import { answerQuestions, startMockExam, submitFromGrid } from '../support/session';

const HISTORY = createSampleHistory({ answerCount: 80, seed: 'roles', nowMs: Date.now() });

const SCREEN_URLS = [
  '/',
  '/practice',
  '/tools',
  '/reference',
  '/progress',
  '/about-exams',
  '/bookmarks',
  `/cards/${CARDS[0]?.id}`,
  '/cycle-calculator',
  '/dilution',
  '/domains/packaging',
  '/flashcards',
  '/flashcards/terms',
  `/glossary/${TERMS[0]?.id}`,
  '/history',
  '/instruments',
  '/instruments/kelly',
  '/missed-questions',
  '/mock-exam',
  `/results/${HISTORY.sessions[0]?.id}`,
  '/retake',
  '/settings',
  '/trays',
];

it.each(SCREEN_URLS)('gives every control at %s a role and a label', async (url) => {
  await launchOnboardedApp({ url, scenario: 'subscribed', collections: HISTORY });

  const controls = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onClick && !props['aria-hidden'],
  );
  const unnamedControls = controls.filter(({ props }) => !props.role || !props.accessibilityLabel);
  expect(controls.length).toBeGreaterThan(0);
  expect(unnamedControls.map(({ props }) => props.accessibilityLabel)).toEqual([]);
});

describe.each([
  { overlay: 'a sheet', buttonName: 'All questions', title: 'All questions' },
  { overlay: 'a dialog', buttonName: 'Close', title: 'Leave the exam?' },
])('$overlay', ({ buttonName, title }) => {
  beforeEach(async () => {
    await launchOnboardedApp();
    await startMockExam();
    await press(buttonName);
  });

  it('holds the focus of the screen reader in a native modal', () => {
    const [focusContainer] = screen
      .UNSAFE_getByType(Modal)
      .findAll(({ type, props }) => typeof type === 'string' && props.accessibilityViewIsModal);

    expect(focusContainer).toContainElement(screen.getByRole('heading', { name: title }));
  });

  it('closes on the Android back button', async () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await advanceTime(0);

    expect(screen.queryByRole('heading', { name: title })).toBeNull();
  });
});

describe('announcements', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  beforeEach(() => announce.mockClear());

  it('include the result of a session', async () => {
    await launchOnboardedApp();
    await startMockExam();
    await answerQuestions(['correct', 'correct', 'correct']);
    await submitFromGrid();

    expect(announce).toHaveBeenCalledWith('Score 2%. Fail');
  });

  it('include a store error', async () => {
    await launchOnboardedApp({ url: '/paywall', scenario: 'unavailable' });

    expect(announce).toHaveBeenCalledWith('Store unavailable, try later');
  });
});
