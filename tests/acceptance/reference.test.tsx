import { act } from 'expo-router/testing-library';

import {
  CARDS,
  findCard,
  findTerm,
  getSourceCitation,
  QUESTIONS,
  type RegulationCard,
} from '@/content';
import * as cardQuestions from '@/features/regulations/utils/cardQuestions';
import { openSession } from '@/features/sessions';

import { advanceTime, launchOnboardedApp, press, screen, typeText } from '../support/app';
import { chooseOption, getActiveSession, getQuestionAt } from '../support/session';

const GROUP_NAMES = [
  'Processing standards',
  'Worker safety',
  'Medical devices',
  'Infection prevention',
];

function getCard(isMatch: (card: RegulationCard) => boolean): RegulationCard {
  const card = CARDS.find(isMatch);
  if (!card) throw new Error('No card satisfies the predicate');
  return card;
}

const freeCard = getCard(({ free }) => free);
const lockedCard = getCard(({ free }) => !free);

describe('card list', () => {
  it('lists four groups, with three cards of each unlocked for a free learner', async () => {
    await launchOnboardedApp({ url: '/reference' });

    GROUP_NAMES.forEach((name) => expect(screen.getByRole('heading', { name })).toBeOnTheScreen());
    expect(screen.getAllByRole('button', { name: /, locked$/ })).toHaveLength(CARDS.length - 12);
  });

  it('locks no card for a subscriber', async () => {
    await launchOnboardedApp({ url: '/reference', scenario: 'subscribed' });
    expect(screen.queryByRole('button', { name: /, locked$/ })).toBeNull();
  });

  it('filters by group', async () => {
    await launchOnboardedApp({ url: '/reference' });
    await press('Safety', 'radio');

    expect(screen.getByText('Safety data sheets')).toBeOnTheScreen();
    expect(screen.queryByText('Processing standards')).toBeNull();
  });

  it('searches the cards', async () => {
    await launchOnboardedApp({ url: '/reference' });
    await typeText('Search cards', 'bowie dick');

    expect(screen.getByText('Bowie-Dick and leak tests')).toBeOnTheScreen();
    expect(screen.queryByText('Safety data sheets')).toBeNull();
  });

  it('offers every card when none matches', async () => {
    await launchOnboardedApp({ url: '/reference' });
    await typeText('Search cards', 'zzz');
    expect(screen.getByText('No matching cards')).toBeOnTheScreen();

    await press('Show all cards');

    expect(screen.getByText(freeCard.title)).toBeOnTheScreen();
  });

  it('opens the Paywall from a locked card', async () => {
    await launchOnboardedApp({ url: '/reference' });
    await press(new RegExp(`^${lockedCard.title}`));
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  it('opens the flashcards from the header', async () => {
    await launchOnboardedApp({ url: '/reference', scenario: 'subscribed' });
    await press('Flashcards');
    expect(screen).toHavePathname('/flashcards');
  });
});

describe('card', () => {
  it('shows key points, parameters, the exam tip and the source', async () => {
    await launchOnboardedApp({ url: `/cards/${freeCard.id}` });

    const { points, parameters, examTip, sourceId } = freeCard;
    const texts = [
      ...points,
      ...parameters.flatMap(Object.values),
      examTip,
      getSourceCitation(sourceId),
    ];
    texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  it('shows the Paywall for a deep link to a locked card, and the card after buying', async () => {
    await launchOnboardedApp({ url: `/cards/${lockedCard.id}` });
    expect(screen.queryByText(lockedCard.examTip)).toBeNull();

    await press('Subscribe');

    expect(screen.getByText(lockedCard.examTip)).toBeOnTheScreen();
  });

  it('shows Not found for an unknown id', async () => {
    await launchOnboardedApp({ url: '/cards/unknown' });
    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });

  it('practices at most 20 of the linked questions', async () => {
    const card = getCard(({ id }) => cardQuestions.getCardQuestions(id).length > 20);
    await launchOnboardedApp({ url: `/cards/${card.id}`, scenario: 'subscribed' });
    await press('Practice 20 questions');

    const cardIds = getActiveSession().questionIds.map(
      (_item, index) => getQuestionAt(index).cardId,
    );
    expect(cardIds).toEqual(Array(20).fill(card.id));
    expect(screen).toHavePathname('/session');
  });

  it('starts a free learner on a free linked question', async () => {
    const card = getCard(({ id }) => cardQuestions.getCardQuestions(id).some(({ free }) => free));
    await launchOnboardedApp({ url: `/cards/${card.id}` });
    await press(/^Practice \d+ question/);

    expect(getQuestionAt()).toMatchObject({ cardId: card.id, free: true });
  });

  it('has no practice button when no question links to it', async () => {
    const getCardQuestions = jest.spyOn(cardQuestions, 'getCardQuestions').mockReturnValue([]);
    await launchOnboardedApp({ url: `/cards/${freeCard.id}` });

    expect(screen.getByText(freeCard.examTip)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Practice/ })).toBeNull();
    getCardQuestions.mockRestore();
  });
});

describe('links under an explanation', () => {
  const questions = QUESTIONS.filter(
    ({ free, cardId, termIds }) => free && cardId && termIds.length > 0,
  ).slice(0, 3);
  const card = findCard(questions[1]?.cardId);
  const term = findTerm(questions[1]?.termIds[0]);

  it.each([
    ['card', `Card: ${card?.title}`, String(card?.examTip)],
    ['term', `Definition of ${term?.term}`, String(term?.definition)],
  ])('opens the %s and returns to the same question', async (_kind, linkName, expectedText) => {
    await launchOnboardedApp();
    const questionIds = questions.map(({ id }) => id);
    act(() => openSession(() => ({ kind: 'quick', mode: 'study', title: 'Quiz', questionIds })));
    await advanceTime(100);
    await chooseOption('correct');
    await press('Next question');
    await chooseOption('wrong');

    await press(linkName, 'link');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    await press('Back');

    expect(screen).toHavePathname('/session');
    expect(screen.getByText(String(questions[1]?.stem))).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: linkName })).toBeOnTheScreen();
  });
});
