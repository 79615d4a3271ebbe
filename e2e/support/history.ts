import type { Locator, Page } from '@playwright/test';

const SWIPE_DISTANCE = 140;

/** Locates the mounted History rows, or only those worth `points`, such as "1,300". */
export function getHistoryRows(page: Page, points: string = '[\\d,]+'): Locator {
  return page.getByRole('button', { name: new RegExp(`, ${points} points, \\d+:\\d\\d`) });
}

export function getDeleteButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Delete', exact: true });
}

/** Starts on Result. */
export async function saveScore(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Saved' }).waitFor();
}

/** Starts on Home. */
export async function openHistory(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'History', exact: true }).click();
}

export async function swipeRowOpen(row: Locator): Promise<void> {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 - SWIPE_DISTANCE, y + height / 2, { steps: 8 });
  await mouse.up();
}

export async function swipeDeleteRow(row: Locator): Promise<void> {
  await swipeRowOpen(row);
  await getDeleteButton(row.page()).click();
  await row.page().getByText('Score deleted').waitFor();
}
