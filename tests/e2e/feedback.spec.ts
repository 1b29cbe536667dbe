import { expect, test } from '@playwright/test';

import { QUESTIONS } from '@/content';
import { createSession } from '@/features/sessions/utils/sessionTransitions';

import { openApp } from '../support/browser';
import { chooseOption } from '../support/browserSession';

test('the explanation of a long question scrolls into view after an answer', async ({ page }) => {
  const questionIds = QUESTIONS.filter(({ imageRef }) => imageRef).map(({ id }) => id);
  const request = { kind: 'domain', mode: 'study', title: 'Pictures', questionIds } as const;
  const activeSession = createSession(request, 'pictures', Date.now());
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, { url: '/session', collections: { activeSession } });

  await chooseOption(page, 'wrong');

  await expect(page.getByRole('heading', { name: /^Why . is right$/ })).toBeInViewport({
    ratio: 1,
  });
});
