import { isUrgentPosting, isWithinQuietHours } from '@inlay/core/rules/posting-notices';
import { HOUR_MS } from '@inlay/core/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const instants = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2030-01-01'),
  noInvalidDate: true,
});

test('quiet hours are 13:00 to 22:00 UTC on every day of the year', () => {
  fc.assert(
    fc.property(instants, (now) => {
      expect(isWithinQuietHours(now)).toBe(now.getUTCHours() >= 13 && now.getUTCHours() < 22);
    }),
  );
});

test('a posting that starts within three hours is urgent except in quiet hours', () => {
  fc.assert(
    fc.property(instants, fc.integer({ min: 0, max: 3 * HOUR_MS }), (now, leadTimeMs) => {
      const startsAt = new Date(now.getTime() + leadTimeMs);
      expect(isUrgentPosting(startsAt, now)).toBe(!isWithinQuietHours(now));
    }),
  );
});
