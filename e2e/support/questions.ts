import type { Locator, Page } from '@playwright/test';

import en from '../../src/localization/locales/en';
import type { WinContext } from '../../src/scoring/types';
import { pickTiles } from './editor';

interface QuestionAnswers extends Partial<
  Pick<WinContext, 'winType' | 'isDealer' | 'roundWind' | 'seatWind'>
> {
  hasRiichi?: boolean;
  /** Tile notation, with one tile per dora indicator. */
  uraIndicators?: string;
  northCount?: number;
}

export function getScoreButton(page: Page): Locator {
  return page.getByRole('button', { name: /^See the score/ });
}

function getQuestion(page: Page, name: string): Locator {
  return page.getByRole('radiogroup', { name, exact: true });
}

export async function chooseAnswer(page: Page, question: string, answer: string): Promise<void> {
  await getQuestion(page, question).getByRole('radio', { name: answer }).click();
}

async function declineRiichiAndCalls(page: Page): Promise<void> {
  // An open hand is not asked about riichi, and a hand without sets is not asked about calls.
  for (const question of ['Riichi', 'Called sets']) {
    if (await getQuestion(page, question).isVisible()) {
      await chooseAnswer(page, question, 'No');
    }
  }
}

/** Answers the questions and opens Result. The defaults are a non-dealer without riichi. */
export async function answerQuestions(page: Page, answers: QuestionAnswers): Promise<void> {
  const { winType, isDealer, roundWind, seatWind, hasRiichi, uraIndicators, northCount } = answers;
  if (winType) {
    await chooseAnswer(page, 'How the hand was won', en.questions.winType[winType]);
  }
  await chooseAnswer(page, 'Dealer', isDealer ? 'Yes' : 'No');
  if (roundWind) {
    await chooseAnswer(page, 'Round', en.common.rounds[roundWind]);
  }
  if (seatWind) {
    await chooseAnswer(page, "Winner's seat", en.common.seats[seatWind]);
  }
  await (hasRiichi ? chooseAnswer(page, 'Riichi', 'Yes') : declineRiichiAndCalls(page));
  if (uraIndicators) {
    await page.getByRole('button', { name: 'Add an ura dora indicator' }).first().click();
    await pickTiles(page, uraIndicators);
  }
  if (northCount !== undefined) {
    await chooseAnswer(page, 'North tiles set aside', String(northCount));
  }
  await getScoreButton(page).click();
}
