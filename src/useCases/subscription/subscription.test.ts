import * as fc from 'fast-check';

import { GRACE_PERIOD_MS } from '@/domain/entitlement';
import { createTestServices } from '@/test/support/createTestServices';
import { chargeAnalyses, logSet } from '@/test/support/setFixtures';
import { deleteAllData } from '../deleteAllData';
import { getAllowance, purchasePro, refreshEntitlement, restorePurchases } from './subscription';

const DAY_MS = 86_400_000;

let services;
beforeEach(() => {
  services = createTestServices();
});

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
  expect(await getAllowance(services)).toMatchObject({ isPro: true, isInGracePeriod: true });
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
  expect((await getAllowance(services)).proExpiresAtMs).toBe(new Date(2027, 1, 13, 18).getTime());
});

test('a store response that predates a purchase does not revoke Pro', async () => {
  services.billing.getEntitlement = async () => {
    await purchasePro(services);
    return { isActive: false, expiresAtMs: null };
  };
  await refreshEntitlement(services);
  expect(await getIsPro()).toBe(true);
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
