import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE, MINUTES_PER_WEEK, momentOf } from '../../src/model/time';
import { isWithin, minutesLater, nextTurnOf, stretchesOn } from '../../src/policy/week';

const at = (time) => momentOf({ now: () => Date.parse(`${time}Z`), utcOffset: () => 0 });
const SATURDAY_NIGHT = { days: [6], start: '22:00', end: '06:00' };

test('Saturday night ends on Sunday morning, not where the week does', () => {
  expect(nextTurnOf(SATURDAY_NIGHT, at('2027-03-06T23:00'))).toEqual(at('2027-03-07T06:00'));
  expect(nextTurnOf(SATURDAY_NIGHT, at('2027-03-07T06:00'))).toEqual(at('2027-03-13T22:00'));
});

test('whole days that follow one another are one stretch', () => {
  const wholeDays = (days) => ({ days, start: '00:00', end: '00:00' });
  const monday = at('2027-03-01T12:00');
  expect(nextTurnOf(wholeDays([1, 2]), monday)).toEqual(at('2027-03-03T00:00'));
  expect(nextTurnOf(wholeDays([0, 1, 2, 3, 4, 5, 6]), monday)).toBeUndefined();
});

test('the next turn is the one that watching the clock would find', () => {
  const time = fc.constantFrom('00:00', '06:30', '22:00', '23:30');
  const times = fc.record({
    days: fc.subarray([0, 1, 5, 6], { minLength: 1 }),
    start: time,
    end: time,
  });
  fc.assert(
    fc.property(times, fc.nat(MINUTES_PER_WEEK / 30), (schedule, halfHours) => {
      const now = minutesLater(at('2027-03-01T00:00'), halfHours * 30);
      let wait = 30;
      while (isWithin(schedule, minutesLater(now, wait)) === isWithin(schedule, now)) wait += 30;
      expect(nextTurnOf(schedule, now).at).toBe(now.at + wait * MINUTE);
    }),
  );
});

test('the week draws a night on both days, and splits only what overlaps', () => {
  const drawn = (day) =>
    stretchesOn(day, [
      SATURDAY_NIGHT,
      { days: [0], start: '05:00', end: '08:00' },
      { days: [0], start: '08:00', end: '09:00' },
    ]).map(({ from, to, lane, lanes }) => `${from / 60}-${to / 60} in ${lane + 1} of ${lanes}`);
  expect(drawn(6)).toEqual(['22-24 in 1 of 1']);
  expect(drawn(0)).toEqual(['0-6 in 1 of 2', '5-8 in 2 of 2', '8-9 in 1 of 1']);
});
