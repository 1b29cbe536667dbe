import { expect, test } from '@playwright/test';

import { press } from '../support/browser';
import { answerQuestions } from '../support/browserSession';

test('a new learner takes a quiz and a full mock exam across a reload', async ({
  page,
  baseURL,
}) => {
  test.setTimeout(600_000);
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`Page error: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
  });
  page.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol !== 'data:' && origin !== baseURL) problems.push(`Request: ${request.url()}`);
  });

  await test.step('onboarding', async () => {
    await page.goto('/');
    await press(page, /^CRCST/, 'radio');
    await press(page, /^Exam date/);
    await page.getByLabel('Date', { exact: true }).fill('2099-03-01');
    await press(page, 'Set date');
    await press(page, 'Start studying');
    await expect(page.getByText('CRCST · Mar 1')).toBeVisible();
  });

  await test.step('Quick Quiz', async () => {
    await press(page, /^Quick Quiz/);
    await answerQuestions(page, 10);
    await press(page, 'See results');
    await expect(page.getByText('8 of 10 correct')).toBeVisible();
    await press(page, 'Close');
  });

  await test.step('mock exam', async () => {
    await press(page, /^Mock Exam/);
    await press(page, 'Start exam');
    await answerQuestions(page, 75);
    await page.reload();
    await expect(page.getByRole('heading', { name: '75 of 150' })).toBeVisible();
    await press(page, 'Next question');
    await answerQuestions(page, 75);
    await press(page, 'Finish');
    await press(page, 'Submit');
    await expect(page.getByText('120 of 150 correct')).toBeVisible();
    await press(page, 'Close');
  });

  await test.step('Progress', async () => {
    await press(page, 'Progress', 'tab');
    await expect(page.getByRole('img', { name: /^Line chart.*: 80%$/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Mock Exam.*120 of 150/ })).toBeVisible();
  });

  expect(problems).toEqual([]);
});
