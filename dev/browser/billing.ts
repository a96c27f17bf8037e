import { writeEntitlement } from '@/db/writeArchive';
import { FREE_ENTITLEMENT } from '@/domain/entitlement';

import { createFakeBilling, type FakeBilling, type Ownership } from '../fakeBilling';
import { writeProEntitlement } from '../writeRecords';
import { indexedDbStorage } from './keyValueStorage';
import { watchParameter, type ParameterValue } from './parameters';

type Plan = ParameterValue<'plan'>;

const OWNERSHIP_KEY = 'ownership';
const OWNERSHIP_BY_PLAN: Record<Plan, Ownership> = { free: 'absent', pro: 'owned', lost: 'revoked' };

function readOwnership(): Ownership {
  return (localStorage.getItem(OWNERSHIP_KEY) as Ownership | null) ?? 'absent';
}

function writeOwnership(ownership: Ownership): void {
  localStorage.setItem(OWNERSHIP_KEY, ownership);
}

export function getPlan(): Plan {
  const ownership = readOwnership();
  if (ownership === 'owned') return 'pro';
  return ownership === 'revoked' ? 'lost' : 'free';
}

/** Writes both the fake's `ownership` and the app's stored entitlement. */
export async function setPlan(plan: Plan): Promise<void> {
  writeOwnership(OWNERSHIP_BY_PLAN[plan]);
  if (plan === 'pro') return writeProEntitlement(indexedDbStorage);
  const verifiedAt = plan === 'lost' ? new Date().toISOString() : null;
  return writeEntitlement(indexedDbStorage, { ...FREE_ENTITLEMENT, verifiedAt });
}

export function createBilling(): FakeBilling {
  const billing = createFakeBilling({ ownership: readOwnership(), onOwnershipChange: writeOwnership });
  watchParameter('billingPlatform', (platform) => {
    billing.platform = platform;
  });
  watchParameter('billing', (value) => {
    if (value === 'refund') {
      billing.outcome = 'succeed';
      billing.refundPurchase();
    } else {
      billing.outcome = value === 'cancel' ? 'cancelled' : value;
    }
  });
  return billing;
}
