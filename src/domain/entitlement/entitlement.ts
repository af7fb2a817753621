import * as v from 'valibot';

import { nonEmptyStringSchema, timestampSchema } from '../schema-fields';

export const entitlementSchema = v.object({
  /** The result of the last verification. `getTier` gives the tier now. */
  tier: v.picklist(['free', 'pro']),
  productId: v.nullable(nonEmptyStringSchema),
  /** The end of a subscription's lease. It is not the renewal date and is never displayed. */
  expiresAt: v.nullable(timestampSchema),
  lifetime: v.boolean(),
  lastVerifiedAt: v.nullable(timestampSchema),
  /** The latest clock reading during the lease, which reveals a clock rollback. */
  lastObservedAt: v.optional(v.nullable(timestampSchema), null),
  /** The first of consecutive verified checks that did not list the lifetime unlock. */
  lifetimeMissingSince: v.optional(v.nullable(timestampSchema), null),
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type Tier = Entitlement['tier'];

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  productId: null,
  expiresAt: null,
  lifetime: false,
  lastVerifiedAt: null,
  lastObservedAt: null,
  lifetimeMissingSince: null,
};

export function getTier({ lifetime, expiresAt }: Entitlement, nowMs: number): Tier {
  return lifetime || (expiresAt !== null && Date.parse(expiresAt) > nowMs) ? 'pro' : 'free';
}
