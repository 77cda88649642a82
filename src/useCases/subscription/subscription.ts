import type { Allowance } from '@/domain/allowance';
import { confirmEntitlement, type StoreEntitlement } from '@/domain/entitlement';
import type { PurchaseResult, RestoreResult } from '@/services/billing';
import { createErrorHandler } from '@/services/logger';
import type { Services } from '@/services/services';

export function getAllowance({ database, clock }: Services): Promise<Allowance> {
  return database.read(({ allowance }) => allowance.get(clock.getNowMs()));
}

function saveEntitlement(
  { database, clock }: Services,
  storeEntitlement: StoreEntitlement,
): Promise<void> {
  return database.write(async ({ state }) => {
    const previous = await state.get('entitlement');
    await state.save(
      'entitlement',
      confirmEntitlement(storeEntitlement, clock.getNowMs(), previous),
    );
  });
}

const INACTIVE: StoreEntitlement = { isActive: false, expiresAtMs: null };

export async function purchasePro(services: Services): Promise<PurchaseResult['outcome']> {
  const result = await services.billing.purchase();
  if ('entitlement' in result) await saveEntitlement(services, result.entitlement);
  if (result.outcome === 'deferred')
    await saveEntitlement(services, { ...INACTIVE, isPending: true });
  return result.outcome;
}

export async function restorePurchases(services: Services): Promise<RestoreResult['outcome']> {
  const result = await services.billing.restore();
  if ('entitlement' in result) await saveEntitlement(services, result.entitlement);
  if (result.outcome !== 'nothingToRestore') return result.outcome;

  const entitlement = await services.database.read(({ state }) => state.get('entitlement'));
  if (!entitlement?.isActive) return result.outcome;
  // Offline, the store's cache lacks the latest renewal. The product request rejects in that case.
  const product = await services.billing
    .getProduct()
    .catch(createErrorHandler(services.logger, 'getProduct'));
  if (!product) return 'unreachable';
  await saveEntitlement(services, INACTIVE);
  return result.outcome;
}

/** Copies the store's record. When the store or the write fails, the last known one stays. */
export async function refreshEntitlement({
  billing,
  clock,
  database,
  logger,
}: Services): Promise<void> {
  try {
    const initialEntitlement = await database.read(({ state }) => state.get('entitlement'));
    const storeEntitlement = await billing.getEntitlement();
    // Offline, that record lacks the latest renewal. The product request rejects in that case.
    if (initialEntitlement?.isActive && !storeEntitlement.isActive) await billing.getProduct();
    await database.write(async (repositories) => {
      const storedEntitlement = await repositories.state.get('entitlement');
      if (!storeEntitlement.isActive) {
        // Closing the purchase sheet foregrounds the app, so this response may predate that purchase.
        const isSuperseded =
          storedEntitlement?.lastCheckedAtMs !== initialEntitlement?.lastCheckedAtMs;
        const isStillFree =
          !storedEntitlement?.isActive &&
          !storedEntitlement?.pendingUntilMs &&
          !storeEntitlement.isPending;
        if (isSuperseded || isStillFree) return;
      }
      const entitlement = confirmEntitlement(storeEntitlement, clock.getNowMs(), storedEntitlement);
      await repositories.state.save('entitlement', entitlement);
    });
  } catch (error) {
    // The grace period covers the time until the next launch or return to the foreground.
    logger.logError('refreshEntitlement', error);
  }
}
