import * as v from 'valibot';

import { nonEmptyStringSchema, timestampSchema } from '../schema-fields';

export const entitlementSchema = v.object({
  /** The result of the last verification. `getTier` gives the tier now. */
  tier: v.picklist(['free', 'pro']),
  productId: v.nullable(nonEmptyStringSchema),
  expiresAt: v.nullable(timestampSchema),
  lifetime: v.boolean(),
  lastVerifiedAt: v.nullable(timestampSchema),
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type Tier = Entitlement['tier'];

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  productId: null,
  expiresAt: null,
  lifetime: false,
  lastVerifiedAt: null,
};

export function getTier({ lifetime, expiresAt }: Entitlement, nowMs: number): Tier {
  return lifetime || (expiresAt !== null && Date.parse(expiresAt) > nowMs) ? 'pro' : 'free';
}
