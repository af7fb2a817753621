import { array, assert, integer, property } from 'fast-check';

import { describeInTimeZones } from '../../../test/support/time-zones';
import { FREE_ENTITLEMENT, getTier } from './entitlement';
import { advanceLease, applyPurchaseEvent, applyVerifiedCheck } from './lease';

const DAY_MS = 24 * 60 * 60 * 1000;
const NOW_MS = Date.parse('2027-03-01T12:00:00Z');
const MONTHLY = { productId: 'pro_monthly', state: 'purchased', endsAtMs: null };
const LIFETIME = { ...MONTHLY, productId: 'pro_lifetime' };
const SUBSCRIBER = applyVerifiedCheck(FREE_ENTITLEMENT, [MONTHLY], NOW_MS);
const LIFETIME_OWNER = applyVerifiedCheck(FREE_ENTITLEMENT, [LIFETIME], NOW_MS);

describeInTimeZones(() => {
  test('verified on 1 March 12:00, a subscription is pro until 8 March 12:00', () => {
    const entitlement = applyVerifiedCheck(
      FREE_ENTITLEMENT,
      [MONTHLY],
      Date.parse('2027-03-01T12:00'),
    );

    expect(getTier(entitlement, Date.parse('2027-03-08T11:59:59.999'))).toBe('pro');
    expect(getTier(entitlement, Date.parse('2027-03-08T12:00'))).toBe('free');
  });

  test('a lease lasts 168 hours across a daylight saving change', () => {
    const verifiedAtMs = Date.parse('2027-03-10T12:00');

    const { expiresAt } = applyVerifiedCheck(FREE_ENTITLEMENT, [MONTHLY], verifiedAtMs);

    expect(Date.parse(expiresAt) - verifiedAtMs).toBe(7 * DAY_MS);
  });

  test.each([
    ['2027-03-02T00:01', 'pro'],
    ['2027-03-02T23:58', 'pro'],
    ['2027-03-02T23:59', 'free'],
  ])('empty checks on 1 March 23:59 and at %s leave lifetime %s', (localTime, expectedTier) => {
    const afterFirstCheck = applyVerifiedCheck(LIFETIME_OWNER, [], Date.parse('2027-03-01T23:59'));
    const nowMs = Date.parse(localTime);

    expect(getTier(applyVerifiedCheck(afterFirstCheck, [], nowMs), nowMs)).toBe(expectedTier);
  });
});

describe('applyVerifiedCheck', () => {
  test('renews the lease', () => {
    expect(applyVerifiedCheck(SUBSCRIBER, [MONTHLY], NOW_MS + 5 * DAY_MS)).toMatchObject({
      lastVerifiedAt: '2027-03-06T12:00:00.000Z',
      expiresAt: '2027-03-13T12:00:00.000Z',
    });
  });

  test('lapses a subscription at once when it finds nothing', () => {
    expect(getTier(applyVerifiedCheck(SUBSCRIBER, [], NOW_MS), NOW_MS)).toBe('free');
  });

  test.each([
    { state: 'pending' },
    { state: 'suspended' },
    { state: 'revoked' },
    { endsAtMs: NOW_MS },
  ])('grants nothing for a purchase with %j', (fields) => {
    expect(applyVerifiedCheck(SUBSCRIBER, [{ ...MONTHLY, ...fields }], NOW_MS).tier).toBe('free');
  });

  test.each([
    [2, '2027-03-03T12:00:00.000Z'],
    [20, '2027-03-08T12:00:00.000Z'],
  ])('leases a subscription that ends in %i days until %s', (dayCount, expectedExpiresAt) => {
    const purchase = { ...MONTHLY, endsAtMs: NOW_MS + dayCount * DAY_MS };

    expect(applyVerifiedCheck(SUBSCRIBER, [purchase], NOW_MS).expiresAt).toBe(expectedExpiresAt);
  });

  test('prefers lifetime to a subscription', () => {
    const entitlement = applyVerifiedCheck(SUBSCRIBER, [MONTHLY, LIFETIME], NOW_MS);

    expect(entitlement).toMatchObject({ lifetime: true, expiresAt: null });
  });

  test('discards an empty check once lifetime is listed again', () => {
    const missing = applyVerifiedCheck(LIFETIME_OWNER, [], NOW_MS);
    const listed = applyVerifiedCheck(missing, [LIFETIME], NOW_MS + DAY_MS);

    expect(applyVerifiedCheck(listed, [], NOW_MS + 9 * DAY_MS).lifetime).toBe(true);
  });

  test('falls back to a subscription when lifetime is revoked', () => {
    const missing = applyVerifiedCheck(LIFETIME_OWNER, [MONTHLY], NOW_MS);

    const entitlement = applyVerifiedCheck(missing, [MONTHLY], NOW_MS + DAY_MS);

    expect(entitlement).toMatchObject({ tier: 'pro', productId: 'pro_monthly', lifetime: false });
  });
});

describe('applyPurchaseEvent', () => {
  test('grants the same lease as a verified check', () => {
    expect(applyPurchaseEvent(FREE_ENTITLEMENT, MONTHLY, NOW_MS)).toEqual(SUBSCRIBER);
  });

  test('keeps a subscription while lifetime is pending', () => {
    expect(applyPurchaseEvent(SUBSCRIBER, { ...LIFETIME, state: 'pending' }, NOW_MS)).toBe(
      SUBSCRIBER,
    );
  });

  test('keeps lifetime when a subscription renews', () => {
    expect(applyPurchaseEvent(LIFETIME_OWNER, MONTHLY, NOW_MS)).toBe(LIFETIME_OWNER);
  });
});

describe('advanceLease', () => {
  test('never lapses lifetime', () => {
    const laterMs = NOW_MS + 3650 * DAY_MS;

    expect(getTier(advanceLease(LIFETIME_OWNER, laterMs), laterMs)).toBe('pro');
  });

  test('does not restart an ended lease after a clock rollback', () => {
    const ended = advanceLease(SUBSCRIBER, NOW_MS + 7 * DAY_MS);

    expect(getTier(advanceLease(ended, NOW_MS), NOW_MS)).toBe('free');
  });

  test('ends a lease after seven days of forward time, whatever the rollbacks', () => {
    const clockOffsets = array(integer({ min: -3 * DAY_MS, max: 4 * DAY_MS }));
    const leaseProperty = property(clockOffsets, (offsetsMs) => {
      let entitlement = SUBSCRIBER;
      let nowMs = NOW_MS;
      let forwardMs = 0;
      for (const offsetMs of offsetsMs) {
        nowMs += offsetMs;
        forwardMs += Math.max(0, offsetMs);
        entitlement = advanceLease(entitlement, nowMs);
      }
      expect(getTier(entitlement, nowMs)).toBe(forwardMs < 7 * DAY_MS ? 'pro' : 'free');
    });

    assert(leaseProperty, { seed: 1 });
  });
});
