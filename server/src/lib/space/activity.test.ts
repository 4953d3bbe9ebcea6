import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { actionsArbitrary, recount } from '../../../test/streak-model';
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
    const actorsOn = new Map();

    for (const { who, waitMs, ageMs } of steps) {
      now += waitMs;
      const ledger = new Ledger({ ...row, ...pairing });
      expect(ledger.activity.streakFor('b', now)).toMatchObject(recount(history, 'b', now, timeZone));

      const at = Math.max(pairedAt, now - ageMs);
      history.push({ who, at });
      ledger.noteAction(ledger.member(who), 'taps', at, now);
      for (const { userId, day, taps } of ledger.activity.dayChanges) {
        actorsOn.set(day, new Set(actorsOn.get(day)).add(userId));
        countedTaps += taps;
      }
      expect(ledger.partners.reduce((sum, { furtherTaps }) => sum + furtherTaps, countedTaps)).toBe(history.length);
      const rows = [...actorsOn].sort().map(([day, [userId, other]]) => ({ day, userId, partners: other ? 2 : 1 }));
      if (ledger.activity.needsRecount) ledger.activity.recount(rows, now);
      expect(ledger.activity.streakFor('a', now)).toMatchObject(recount(history, 'a', now, timeZone));
      row = ledger.toRow();
    }
  });
  fc.assert(property, { seed: 2027, numRuns: 60 });
});
