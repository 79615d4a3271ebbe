import type { Page } from '@playwright/test';

type SwitchName =
  | 'Red dora'
  | 'Open tanyao'
  | 'Round up to mangan'
  | 'North extraction'
  | 'Tile labels'
  | 'Haptics';

type OptionName = '4 players' | '3 players' | 'Self-draw loss' | 'Split payment';

/** Starts on Home. */
export async function openSettingsScreen(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
}

export async function setSwitch(page: Page, name: SwitchName, isOn: boolean): Promise<void> {
  await page.getByRole('switch', { name }).setChecked(isOn);
}

export async function selectRuleOption(page: Page, name: OptionName): Promise<void> {
  await page.getByRole('radio', { name }).check();
}
