import { createFinishedSession, NOW_MS } from '@/tests/support/studyFixtures';

import type { History } from '../types';
import { appendSession, removeOldestHistory } from './historyUpdates';

/** Each character is a session id. */
function createHistory(sessionIds: string, answerGroupIds = sessionIds): History {
  return {
    sessions: [...sessionIds].map((id) => createFinishedSession({ id })),
    answerGroups: [...answerGroupIds].map((id) => [id, NOW_MS, []]),
  };
}

it.each([
  ['neither part', createHistory('a')],
  ['only its answers', createHistory('a', 'ab')],
  ['both parts', createHistory('ab')],
])('appends a session once to a history that holds %s', (_description, history) => {
  expect(appendSession(history, createFinishedSession({ id: 'b' }), [])).toEqual(
    createHistory('ab'),
  );
});

it.each([
  ['abcdefgh', 'cdefgh'],
  ['abcde', 'cde'],
  ['a', ''],
  ['', ''],
])('removes the oldest quarter of "%s"', (ids, keptIds) => {
  expect(removeOldestHistory(createHistory(ids))).toEqual(createHistory(keptIds));
});

it('completes a removal that stored only the answers', () => {
  expect(removeOldestHistory(createHistory('abcd', 'bcd'))).toEqual(createHistory('bcd'));
});

it('keeps recent sessions when older ones were lost to a corrupt value', () => {
  expect(removeOldestHistory(createHistory('d', 'abcd'))).toEqual(createHistory('d', 'bcd'));
});
