import { expect, test, type Page } from '@playwright/test';

import type { LessonId } from '../src/data/lessons';
import { SMALL_PHONE_VIEWPORT } from './support/constants';
import { openApp } from './support/openApp';

const DORA_LESSON = { route: { name: 'Lesson', params: { lessonId: 'dora' } } } as const;

async function swipePage(page: Page, startX: number, endX: number, y = 250) {
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(endX, y, { steps: 8 });
  await page.mouse.up();
}

async function openQuestion(page: Page, lessonId: LessonId) {
  await openApp(page, { route: { name: 'Lesson', params: { lessonId } } });
  for (let pageIndex = 0; pageIndex < 5; pageIndex++) {
    await page.getByRole('button', { name: 'Next' }).click();
  }
}

test('a left swipe opens the next lesson page', async ({ page }) => {
  await openApp(page, DORA_LESSON);

  await swipePage(page, 320, 80);

  await expect(page.getByRole('heading', { name: 'The order loops' })).toBeInViewport({ ratio: 1 });
});

test('a right swipe opens the previous lesson page', async ({ page }) => {
  await openApp(page, DORA_LESSON);
  await page.getByRole('button', { name: 'Next' }).click();
  // hover waits until the second page has a stable position.
  await page.getByRole('heading', { name: 'The order loops' }).hover();

  await swipePage(page, 80, 320);

  await expect(page.getByRole('heading', { name: 'Look one tile ahead' })).toBeInViewport();
});

test('a swipe that starts on an answer does not select it', async ({ page }) => {
  await openQuestion(page, 'dora');
  const answer = page.getByRole('radio', { name: '9 of circles' });
  await answer.hover();
  const { y, height } = (await answer.boundingBox())!;

  await swipePage(page, 80, 320, y + height / 2);
  await page.getByRole('button', { name: 'Next' }).click();

  await expect(answer).not.toBeChecked();
});

test('the feedback of an answer scrolls into view on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await openQuestion(page, 'rounds');

  await page.getByRole('radio', { name: 'East wind' }).click();

  await expect(page.getByText('East is neither the round wind')).toBeInViewport({ ratio: 1 });
});

test('a search shows its best match after the list was scrolled', async ({ page }) => {
  await openApp(page, { route: { name: 'Glossary' } });
  await page.getByRole('heading', { name: 'Han', exact: true }).hover();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByRole('heading', { name: 'Han', exact: true })).not.toBeInViewport();

  await page.getByRole('searchbox').fill('d');

  await expect(page.getByRole('heading', { name: 'Dora', exact: true })).toBeInViewport();
});

test('an IME composition filters the list and commits its text once', async ({ page }) => {
  await openApp(page, { route: { name: 'Encyclopedia' } });
  const session = await page.context().newCDPSession(page);
  await page.getByRole('searchbox').focus();

  for (const text of ['り', 'りーｃ', 'りーち']) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await expect(page.getByRole('heading', { name: '3 results' })).toBeVisible();
  await session.send('Input.insertText', { text: '立直' });

  await expect(page.getByRole('searchbox')).toHaveValue('立直');
});

test('clearing the search empties the field', async ({ page }) => {
  await openApp(page, { route: { name: 'Encyclopedia' } });
  await page.getByRole('searchbox').fill('pinfu');

  await page.getByRole('button', { name: 'Clear search' }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test("a score table example opens Result with the cell's value", async ({ page }) => {
  await openApp(page, { route: { name: 'ScoreTable' } });
  await page.getByRole('button', { name: '40 fu 3 han' }).click();

  await page.getByRole('button', { name: 'Score this example' }).click();

  await expect(page.getByText('40 fu · 3 han').first()).toBeVisible();
});
