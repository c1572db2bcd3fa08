import { test as base, expect } from './test';

export const CHAT = 'com.example.chat';
export const GAME = 'org.example.game';
export const MB = 1_000_000;

export const test = base.extend({
  /** Taps the button whose name starts with these words. */
  tap: ({ page }, provide) =>
    provide((words) => page.getByRole('button', { name: new RegExp(`^${words}`) }).click()),
  /** Opens the picker with this title and chooses an option. */
  pick: ({ page, tap }, provide) =>
    provide(async (title, name) => {
      await tap(`${title} `);
      const sheet = page.getByRole('dialog', { name: title });
      await sheet.getByRole('radio', { name }).first().click();
      await expect(sheet).toBeHidden();
    }),
  /** Saves a form, and waits for it to close. */
  save: ({ page, tap }, provide) =>
    provide(async () => {
      await tap('Save');
      await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
    }),
  open: ({ openTab, tap }, provide) =>
    provide(async (row) => {
      await openTab('Control');
      await tap(row);
    }),
  told: ({ phone }, provide) =>
    provide(async () => (await phone.state()).notifications.map(({ title }) => title)),
  plays: ({ phone }, provide) => provide(() => phone.reaches('game.example', { appId: GAME })),
});

export const textbox = (page, name) => page.getByRole('textbox', { name });
export const upgradeScreen = (page) => page.getByRole('heading', { name: 'Upgrade' });
