import { expect, test, vi } from 'vitest';
import { catchUp } from '../../../src/app/catch-up';
import { switchList } from '../../../src/app/shield/refresh';
import { keepSafariRules, retrySafariRules } from '../../../src/app/shield/safari';
import { SAFARI_RULES_PATH } from '../../../src/filter/shared-files';
import { HOUR } from '../../../src/model/time';
import { addDomainBlock } from '../../../src/policy/edits/domains';
import { startAppWithLists, startListServer } from '../../support/list-server';
import { safariBlocks } from '../../support/safari';
import { START, startTestApp } from '../../support/test-app';

async function blocks(app, domain, loadType) {
  await keepSafariRules(app);
  return safariBlocks(
    await app.ports.files.read(SAFARI_RULES_PATH),
    `https://${domain}/`,
    loadType,
  );
}

test('Safari gets the lists for third parties, Everywhere blocks for all, and the allowlist', async () => {
  const server = await startListServer();
  server.publish({ easyprivacy: '||metrics.example^\n||own.example^\n' });
  const { app } = await startAppWithLists(server, {
    allowlist: ['fine.metrics.example'],
    domainBlocks: [
      { id: 'a', domain: 'own.example', scope: 'everywhere' },
      { id: 'b', domain: 'video.example', scope: 'mobileOnly' },
    ],
  });
  expect(await blocks(app, 'metrics.example')).toBe(false);
  await switchList(app, 'easyprivacy', true);
  expect(await blocks(app, 'metrics.example')).toBe(true);
  expect(await blocks(app, 'metrics.example', 'first-party')).toBe(false);
  expect(await blocks(app, 'fine.metrics.example')).toBe(false);
  expect(await blocks(app, 'own.example', 'first-party')).toBe(true);
  expect(await blocks(app, 'video.example')).toBe(false);
});

test('only the Top 50 is left after the trial', async () => {
  const { app, phone } = await startTestApp();
  await keepSafariRules(app);
  expect(app.state.safari.blockedDomains).toBeGreaterThan(50);
  await phone.setTime(START + 25 * HOUR);
  await catchUp(app);
  expect(await blocks(app, 'doubleclick.net')).toBe(true);
  expect(app.state.safari.blockedDomains).toBe(50);
});

test('the file is built again only if its inputs change or it is gone', async () => {
  const { app: first, ports, reopen } = await startTestApp();
  await keepSafariRules(first);
  const reload = vi.spyOn(ports.safari, 'reload');
  const app = await reopen();
  await app.edit(addDomainBlock('video.example', 'mobileOnly', START));
  await keepSafariRules(app);
  await app.edit(addDomainBlock('own.example', 'everywhere', START));
  expect(reload).not.toHaveBeenCalled();
  await keepSafariRules(app);
  expect(reload).toHaveBeenCalledOnce();
  await ports.files.remove(SAFARI_RULES_PATH);
  expect(await blocks(await reopen(), 'own.example')).toBe(true);
});

test('a refusal by Safari is kept for the screen, and tried again later or on request', async () => {
  const { app, ports, phone } = await startTestApp();
  const reload = vi.spyOn(ports.safari, 'reload').mockRejectedValue(new Error('No memory'));
  await keepSafariRules(app);
  await keepSafariRules(app);
  expect(reload).toHaveBeenCalledOnce();
  await phone.setTime(START + HOUR);
  await keepSafariRules(app);
  expect(reload).toHaveBeenCalledTimes(2);
  expect(app.state.safariFailure.message).toBe('No memory');
  reload.mockResolvedValue();
  retrySafariRules(app);
  await keepSafariRules(app);
  expect(reload).toHaveBeenCalledTimes(3);
  expect(app.state.safariFailure).toBeNull();
});
