import { expect, test } from 'vitest';
import { changeApp } from '../../src/policy/edits/apps';
import { addDomainBlock } from '../../src/policy/edits/domains';
import { CHAT, START, startTestApp } from '../support/test-app';

test('an edit reaches the filter at once, survives a restart, and can be undone', async () => {
  const { app, reaches, reopen } = await startTestApp();
  const undo = await app.edit(addDomainBlock('Example.NET', 'everywhere', START));
  expect(await reaches('cdn.example.net')).toBe(false);
  expect((await reopen()).state.setup).toEqual(app.state.setup);
  await app.edit(undo);
  expect(await reaches('cdn.example.net')).toBe(true);
});

test('an edit that would not load again is refused', async () => {
  const { app } = await startTestApp();
  await expect(app.edit(changeApp(CHAT, { name: 'x'.repeat(101) }))).rejects.toThrow('at most 100');
  expect(app.state.setup.apps).toEqual([]);
});

test('more rules than the filter can hold are refused, and nothing changes', async () => {
  const { app, reopen } = await startTestApp();
  const domainBlocks = Array.from({ length: 20_000 }, (_, number) => ({
    id: `b${number}`,
    domain: `host-${number}.example.net`,
    scope: 'mobileOnly',
  }));
  await expect(app.edit((setup) => ({ ...setup, domainBlocks }))).rejects.toThrow('more rules');
  expect((await reopen()).state.setup.domainBlocks).toEqual([]);
});
