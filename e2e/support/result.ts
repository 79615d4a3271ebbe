import type { Locator, Page } from '@playwright/test';

/** Matches the headline figure, such as `7,700`. */
export function getScoreHeading(page: Page, points: string): Locator {
  return page.getByRole('heading', { name: points, exact: true });
}

/** Matches a payer with an amount, such as `Each non-dealer pays 1,300`. */
export function getPaymentHeading(page: Page, payment: string): Locator {
  return page.getByRole('heading', { name: payment, exact: true });
}

/** Matches each kind of stick of `payment`. Each has a text such as `1,000 × 2`. */
export function getPaymentSticks(page: Page, payment: string): Locator {
  return getPaymentHeading(page, payment).locator('..').getByRole('img');
}

export function getNoYakuHeading(page: Page): Locator {
  return page.getByRole('heading', { name: /^No yaku/ });
}

export function getNearYaku(page: Page, yakuName: string): Locator {
  return page.getByRole('radio', { name: new RegExp(`^${yakuName}`) });
}
