import { describe, expect, test } from 'vitest';
import { catchUp } from '../../src/app/catch-up';
import { allowBriefly, pauseBlocking, resumeBlocking } from '../../src/app/fixing/overrides';
import { adviseOn } from '../../src/app/fixing/remedies';
import { diagnose } from '../../src/app/fixing/repair';
import { ANY_APP, verdictNow } from '../../src/app/fixing/verdicts';
import { explain } from '../../src/insights/explain';
import { HOUR, MINUTE, SECOND } from '../../src/model/time';
import { initialSetup } from '../../src/policy/parse-setup';
import { CHAT, GAME, START, startTestApp } from '../support/test-app';

const AD = 'ad.doubleclick.net';
const VIDEO = 'cdn.video.example';
const blockOf = (scope) => ({ domainBlocks: [{ id: 'b', domain: 'video.example', scope }] });
const OWN_BLOCK = { appDomainRules: [{ id: 'r', appId: CHAT, domain: VIDEO, blocked: true }] };
const OFFLINE = { apps: [{ id: CHAT, name: 'Chat', internetBlocked: true }] };
const CAPPED = { limits: [{ id: 'l', scope: 'device', capBytes: 1000, period: 'day' }] };
const GROUPED = {
  groups: [{ id: 'g', name: 'Films', domains: ['video.example'] }],
  profiles: [{ id: 'default', name: 'Default', blockedGroupIds: ['g'] }],
};

/** Any cap in the setup is used up. */
async function startWith(setup = {}) {
  const started = await startTestApp({ setup });
  await started.reaches('example.org', { appId: GAME, bytesIn: 1000 });
  await catchUp(started.app);
  return started;
}

describe('explanations', () => {
  test.each([
    [OFFLINE, 'You turned Internet off for Chat.'],
    [CAPPED, 'This iPhone reached its limit of 1 KB a day.'],
    [GROUPED, 'The active profile blocks the group “Films”.'],
    [blockOf('everywhere'), 'You blocked video.example for all apps.'],
    [{ allowlist: [VIDEO] }, `${VIDEO} is on your allowlist, which beats every block.`],
  ])('name the rule, and notice when it is gone: %#', async (setup, sentence) => {
    const { app } = await startWith(setup);
    const verdict = verdictNow(app.state, { appId: CHAT, host: VIDEO });
    const explanation = explain(app.state.setup, CHAT, verdict);
    expect(explanation.sentence).toBe(sentence);
    expect(explanation.isGone).toBeFalsy();
    expect(explain(initialSetup(), CHAT, verdict).isGone).toBe(true);
  });

  test('answer for a network that the phone is not on', async () => {
    const { app } = await startWith(blockOf('mobileOnly'));
    const on = (networkId) => verdictNow(app.state, { appId: ANY_APP, host: VIDEO, networkId });
    expect([on(null).blocked, on('cellular').blocked]).toEqual([false, true]);
  });
});

describe('remedies', () => {
  test.each([
    [{}, AD, ['allowForApp', 'allowForAll']],
    [{}, VIDEO, ['blockForApp', 'blockForAll']],
    [blockOf('mobileOnly'), 'video.example', ['blockForApp', 'blockForAll']],
    [blockOf('everywhere'), VIDEO, ['allowForApp', 'removeBlock']],
    [OWN_BLOCK, VIDEO, ['allowForApp']],
  ])('each turns the filter’s verdict round: %#', async (setup, host, kinds) => {
    const { app, reaches } = await startWith(setup);
    const { verdict, remedies } = adviseOn(app, { appId: CHAT, host });
    expect(remedies.map(({ kind }) => kind)).toEqual(kinds);
    for (const { edit } of remedies) {
      const undo = await app.edit(edit);
      expect(await reaches(host)).toBe(verdict.blocked);
      await app.edit(undo);
    }
  });

  test.each([
    [OFFLINE, 'appBlock'],
    [CAPPED, 'limit:l'],
    [{ ...GROUPED, ...OWN_BLOCK }, 'profileGroup:g'],
    [{ allowlist: ['video.example'] }, 'allowlist:video.example'],
  ])('give way to the rule that would defeat them: %#', async (setup, rule) => {
    const { app } = await startWith(setup);
    const advice = adviseOn(app, { appId: CHAT, host: VIDEO });
    expect(advice).toMatchObject({ remedies: [], obstacle: { rule } });
  });

  test('are for all apps alone where no app is named', async () => {
    const { app } = await startWith();
    const { remedies } = adviseOn(app, { appId: ANY_APP, host: VIDEO });
    expect(remedies).toMatchObject([{ kind: 'blockForAll' }]);
  });
});

describe('repair', () => {
  test('suspects a needed domain before a newer, louder advertiser', async () => {
    const domainBlocks = [{ id: 'b', domain: 'api.example.com', scope: 'everywhere' }];
    const { app, reaches } = await startWith({ domainBlocks, ...OWN_BLOCK });
    for (const host of ['api.example.com', VIDEO, AD, AD, AD]) await reaches(host);
    await catchUp(app);
    const { suspects } = await diagnose(app, CHAT);
    expect(suspects.map(({ destination }) => destination)).toEqual(['api.example.com', VIDEO, AD]);
  });

  test.each([
    [OFFLINE, 'appBlock'],
    [CAPPED, 'limit:l'],
    [GROUPED, 'profileGroup:g'],
    [{ profiles: [{ id: 'default', name: 'Default', lockdown: true }] }, 'lockdown:default'],
  ])('points to a rule that no allow overcomes: %#', async (setup, rule) => {
    const { app, reaches } = await startWith(setup);
    await reaches(VIDEO);
    await catchUp(app);
    expect(await diagnose(app, CHAT)).toEqual({ obstacles: [rule], suspects: [] });
  });

  test('allows one domain at a time, for one app, for 15 minutes', async () => {
    const { app, phone, reaches } = await startWith(OWN_BLOCK);
    await allowBriefly(app, CHAT, VIDEO);
    expect(await reaches(VIDEO)).toBe(true);
    await allowBriefly(app, CHAT, AD);
    expect([await reaches(VIDEO), await reaches(AD)]).toEqual([false, true]);
    expect(await reaches(AD, { appId: GAME })).toBe(false);
    await phone.setTime(START + 15 * MINUTE);
    expect(await reaches(AD)).toBe(false);
  });
});

describe('a pause', () => {
  test('shows in explanations at once, and ends without the app', async () => {
    const { app, phone, reaches } = await startWith();
    await phone.setTime(START + 30 * SECOND);
    await pauseBlocking(app, null, HOUR);
    expect(verdictNow(app.state, { appId: CHAT, host: AD }).rule).toBe('pause');
    expect(await reaches(AD)).toBe(true);
    await phone.setTime(START + 30 * SECOND + HOUR);
    expect(await reaches(AD)).toBe(false);
  });

  test('for one app outlasts resuming all', async () => {
    const { app, reaches } = await startWith();
    await pauseBlocking(app, CHAT, HOUR);
    await pauseBlocking(app, null, HOUR);
    await resumeBlocking(app, null);
    expect([await reaches(AD), await reaches(AD, { appId: GAME })]).toEqual([true, false]);
  });

  test.each([CAPPED, OWN_BLOCK, GROUPED])('lifts no cap and no own block: %#', async (setup) => {
    const { app, reaches } = await startWith(setup);
    await pauseBlocking(app, null, HOUR);
    expect(await reaches(VIDEO)).toBe(false);
  });
});
