import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { actionsArbitrary, recount } from '../../../test/streak-model';
import { recordOf } from '../streak/streak';
import { Ledger, emptyLedger } from './ledger';

test('the streak equals a naive recount after every action, over random histories, zones and late taps', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const starts = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });

  const property = fc.property(zones, starts, actionsArbitrary(60), (timeZone, pairedAt, steps) => {
    const pairing = { pairedAt, timeZone };
    let row = emptyLedger('couple', ['a', 'b']);
    let now = pairedAt;
    let countedTaps = 0;
    const history = [];
    const activeDays = { a: new Set(), b: new Set() };

    for (const { who, waitMs, ageMs } of steps) {
      now += waitMs;
      const ledger = new Ledger({ ...row, ...pairing });
      expect(ledger.activity.streakFor('b', now)).toMatchObject(recount(history, 'b', now, timeZone));

      const at = Math.max(pairedAt, now - ageMs);
      history.push({ who, at });
      ledger.noteAction(ledger.member(who), 'taps', at, now);
      for (const { userId, day, taps } of ledger.activity.dayChanges) {
        activeDays[userId].add(day);
        countedTaps += taps;
      }
      expect(ledger.partners.reduce((sum, { furtherTaps }) => sum + furtherTaps, countedTaps)).toBe(history.length);
      if (ledger.activity.needsRecount)
        ledger.activity.record = recordOf([...activeDays.a].filter((day) => activeDays.b.has(day)));
      expect(ledger.activity.streakFor('a', now)).toMatchObject(recount(history, 'a', now, timeZone));
      row = ledger.toRow();
    }
  });
  fc.assert(property, { seed: 2027, numRuns: 120 });
});
