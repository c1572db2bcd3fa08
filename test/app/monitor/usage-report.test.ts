import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysOf, usageReportOf, weekOf, weeksOf } from '../../../src/app/monitor/usage-report';
import { scopeOf } from '../../../src/app/retention';
import { doChores } from '../../../src/app/upkeep';
import { sum } from '../../../src/model/quantities';
import { DAY, dateOfDay } from '../../../src/model/time';
import { START, startTestApp } from '../../support/test-app';

test('weeks start on Monday, and hold each day of a span once', () => {
  fc.assert(
    fc.property(fc.integer({ min: 7, max: 40_000 }), fc.nat(90), (fromDay, more) => {
      const span = { fromDay, toDay: fromDay + more };
      expect(dateOfDay(weekOf(fromDay).fromDay).getDay()).toBe(1);
      expect(weeksOf(span).flatMap(daysOf)).toEqual(daysOf(span));
    }),
  );
});

test('totals by app, network, day, week and country agree to the byte', async () => {
  const { app, phone, reaches } = await startTestApp();
  const addresses = ['8.8.8.8', '192.168.1.1', null, '2a00:1450:4001::1'];
  let moved = 0;
  for (let n = 0; n < 28; n += 1) {
    await phone.setTime(START + (3 + Math.floor(n / 4)) * DAY);
    await phone.join({ type: n % 3 === 0 ? 'cellular' : 'wifi', ssid: null });
    const flow = { appId: `com.example.app${n % 9}`, ip: addresses[n % 4], bytesIn: 1_000_003 * n };
    await reaches('example.net', { ...flow, bytesOut: 7 });
    await reaches('doubleclick.net', flow);
    moved += flow.bytesIn + 7;
  }
  await doChores(app);

  const scope = scopeOf(app.state);
  for (const columns of [daysOf(scope), weeksOf(scope)]) {
    const report = await usageReportOf(app, scope, columns);
    const byColumn = ({ series }) =>
      columns.map((_, at) => sum(series.map((one) => one.values[at])));
    expect(report).toMatchObject({ bytes: moved, contacts: 56, blocked: 28 });
    expect(report.places.map(({ place }) => place)).toEqual(
      expect.arrayContaining(['US', 'local', 'unknown']),
    );
    expect(report.breakdowns.app.series.at(-1).id).toBeNull();
    expect(sum(byColumn(report.breakdowns.app))).toBe(moved);
    expect(byColumn(report.breakdowns.network)).toEqual(byColumn(report.breakdowns.app));
  }
});
