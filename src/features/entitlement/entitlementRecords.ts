import * as v from 'valibot';

import { timestampSchema } from '../../protocol/moment';
import { defineRecord } from '../storage/storedRecord';
import type { UnfinishedPurchase } from './entitlementSlice';
import type { Trial } from './trial';

const epochMsSchema = v.pipe(v.number(), v.finite());

export const trialRecord = defineRecord<Trial>({
  name: 'trial',
  version: 1,
  schema: v.object({
    trialStartedAt: timestampSchema,
    trialTimeMs: epochMsSchema,
    wallTimeMs: epochMsSchema,
  }),
});

/** The schema admits only an unlock, so no write can revoke one. */
export const purchaseRecord = defineRecord({
  name: 'purchase',
  version: 1,
  schema: v.object({ unlocked: v.literal(true), purchaseToken: v.string() }),
});

export const unfinishedPurchaseRecord = defineRecord<UnfinishedPurchase>({
  name: 'unfinished-purchase',
  version: 1,
  schema: v.object({ requestedAtMs: epochMsSchema, isPending: v.boolean() }),
});
