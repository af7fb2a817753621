/** A partial scenario whose store account holds one purchase. */
export function createAccount(productId, overrides = {}) {
  return {
    accountPurchases: [{ productId, state: 'purchased', isAcknowledged: true, ...overrides }],
  };
}
