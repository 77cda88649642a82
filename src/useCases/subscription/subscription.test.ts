import * as fc from 'fast-check';

import {
  ENDED_NOTICE_DURATION_MS,
  GRACE_PERIOD_MS,
  PENDING_DURATION_MS,
} from '@/domain/entitlement';
import { createTestServices } from '@/test/support/createTestServices';
import { chargeAnalyses, logSet } from '@/test/support/setFixtures';
import { deleteAllData } from '../deleteAllData';
import { getAllowance, purchasePro, refreshEntitlement, restorePurchases } from './subscription';

const DAY_MS = 86_400_000;

let services;
beforeEach(() => {
  services = createTestServices();
});

const getStatus = async () => (await getAllowance(services)).planStatus;
const getIsPro = async () => (await getAllowance(services)).isPro;

test.each([
  ['purchased', true],
  ['alreadyOwned', true],
  ['cancelled', false],
  ['refused', false],
  ['deferred', false],
  ['unreachable', false],
])('after the purchase outcome %s, isPro is %s', async (outcome, isPro) => {
  services.billing.purchaseOutcome = outcome;
  expect([await purchasePro(services), await getIsPro()]).toEqual([outcome, isPro]);
});

test.each([
  ['restored', true],
  ['nothingToRestore', false],
  ['unreachable', false],
])('after the restore outcome %s, isPro is %s', async (outcome, isPro) => {
  services.billing.restoreOutcome = outcome;
  expect([await restorePurchases(services), await getIsPro()]).toEqual([outcome, isPro]);
});

test('Pro lasts 3 days past its expiry while the store is unreachable', async () => {
  await purchasePro(services);
  services.billing.isReachable = false;
  services.clock.setNow(services.billing.entitlement.expiresAtMs + GRACE_PERIOD_MS);
  await refreshEntitlement(services);
  expect(await getAllowance(services)).toMatchObject({
    isPro: true,
    planStatus: { kind: 'unconfirmed' },
  });
  services.clock.advance(1);
  expect(await getIsPro()).toBe(false);
});

test('an expiry in the store’s offline cache does not shorten the grace period', async () => {
  await purchasePro(services);
  services.clock.setNow(services.billing.entitlement.expiresAtMs + DAY_MS);
  services.billing.isReachable = false;
  services.billing.getEntitlement = async () => ({ isActive: false, expiresAtMs: null });
  await refreshEntitlement(services);
  expect(await getIsPro()).toBe(true);
});

test('an expiry that the store confirms ends Pro at once', async () => {
  await purchasePro(services);
  services.clock.setNow(services.billing.entitlement.expiresAtMs + 1);
  await refreshEntitlement(services);
  expect(await getIsPro()).toBe(false);
});

test('a subscription with no expiry date is valid for a month from its confirmation', async () => {
  services.billing.entitlement = { isActive: true, expiresAtMs: null };
  await refreshEntitlement(services);
  services.clock.setNow(new Date(2027, 1, 13, 18).getTime());
  expect(await getStatus()).toEqual({ kind: 'automatic', dateMs: null });
  services.clock.advance(1);
  expect((await getStatus()).kind).toBe('unconfirmed');
});

test('a store response that predates a purchase does not revoke Pro', async () => {
  services.billing.getEntitlement = async () => {
    await purchasePro(services);
    return { isActive: false, expiresAtMs: null };
  };
  await refreshEntitlement(services);
  expect(await getIsPro()).toBe(true);
});

describe('after the subscription has expired', () => {
  let expiresAtMs;
  beforeEach(async () => {
    await purchasePro(services);
    ({ expiresAtMs } = services.billing.entitlement);
    services.clock.setNow(expiresAtMs + DAY_MS);
  });

  test('Pro ended on its expiry date, not when the store was asked', async () => {
    await refreshEntitlement(services);
    expect(await getStatus()).toEqual({ kind: 'ended', dateMs: expiresAtMs });
  });

  test('the end of Pro is reported for 30 days', async () => {
    await refreshEntitlement(services);
    services.clock.setNow(expiresAtMs + ENDED_NOTICE_DURATION_MS + 1);
    expect(await getStatus()).toEqual({ kind: 'free' });
  });

  test('Pro has lapsed when the store never answered', async () => {
    services.clock.advance(GRACE_PERIOD_MS);
    expect(await getStatus()).toEqual({ kind: 'lapsed', dateMs: expiresAtMs + GRACE_PERIOD_MS });
  });

  test('a restore that finds nothing also ends Pro', async () => {
    expect([await restorePurchases(services), await getIsPro()]).toEqual([
      'nothingToRestore',
      false,
    ]);
  });

  test('a restore that finds nothing in the offline cache keeps Pro', async () => {
    services.billing.isReachable = false;
    services.billing.restore = async () => ({ outcome: 'nothingToRestore' });
    expect([await restorePurchases(services), await getIsPro()]).toEqual(['unreachable', true]);
  });
});

describe('a deferred purchase', () => {
  beforeEach(async () => {
    services.billing.purchaseOutcome = 'deferred';
    await purchasePro(services);
  });

  test('is pending for a day when the store says nothing of it', async () => {
    await refreshEntitlement(services);
    expect(await getStatus()).toEqual({ kind: 'pending' });
    services.clock.advance(PENDING_DURATION_MS);
    expect(await getStatus()).toEqual({ kind: 'free' });
  });

  test.each([
    [true, 'pending'],
    [false, 'free'],
  ])('with isPending %s in the store is %s', async (isPending, kind) => {
    services.clock.advance(isPending ? 2 * DAY_MS : 1);
    services.billing.entitlement.isPending = isPending;
    await refreshEntitlement(services);
    expect(await getStatus()).toEqual({ kind });
  });
});

test('an entitlement that version 1.0 stored is still Pro', async () => {
  const expiresAtMs = services.clock.getNowMs() + DAY_MS;
  await services.database.write(({ state }) =>
    state.save('entitlement', { isActive: true, expiresAtMs, lastCheckedAtMs: 0 }),
  );
  expect(await getIsPro()).toBe(true);
});

test('analyses made on Pro use none of the free ones', async () => {
  await chargeAnalyses(services, 2);
  await purchasePro(services);
  await chargeAnalyses(services, 9);
  expect(await getAllowance(services)).toMatchObject({ usedCount: 2, remainingCount: 4 });
});

test('deleteAllData keeps Pro and the analyses used', async () => {
  await logSet(services);
  await chargeAnalyses(services, 4);
  await purchasePro(services);
  await deleteAllData(services);
  expect(await getAllowance(services)).toMatchObject({ isPro: true, usedCount: 4 });
});

test('each calendar month grants its first six analyses and no more', async () => {
  const gapsArbitrary = fc.array(fc.nat(4 * DAY_MS), { maxLength: 40, size: 'max' });
  await fc.assert(
    fc.asyncProperty(gapsArbitrary, async (gapsMs) => {
      const { clock, database } = createTestServices(
        {},
        { nowMs: new Date(2026, 11, 20).getTime() },
      );
      const attemptCounts = Array(12).fill(0);
      for (const gapMs of gapsMs) {
        clock.advance(gapMs);
        const attemptCount = ++attemptCounts[new Date(clock.getNowMs()).getMonth()];
        const isGranted = await database.write(({ allowance }) =>
          allowance.chargeAnalysis(clock.getNowMs()),
        );
        expect(isGranted).toBe(attemptCount <= 6);
      }
    }),
    { seed: 1, numRuns: 12 },
  );
});
