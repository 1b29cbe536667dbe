import { createSampleHistory } from '@/dev/sampleHistory';
import { MAX_VALUE_BYTES, serializeValue } from '@/shared/services/storage/envelope';

/** A history whose `sessions` value is exactly at the size limit. */
export function createFullHistory(): ReturnType<typeof createSampleHistory> {
  const { sessions, answers } = createSampleHistory({ answerCount: 40, seed: 'full', nowMs: 0 });
  const padding = ' '.repeat(MAX_VALUE_BYTES - serializeValue(sessions).length);
  return {
    answers,
    sessions: sessions.map((session, index) =>
      index === 0 ? { ...session, title: session.title + padding } : session,
    ),
  };
}
