// Builds expo-iap's records from those of the fake store.
import type {
  IapPlatform,
  PricingPhaseAndroid,
  Product,
  ProductSubscription,
  Purchase,
  SubscriptionOffer,
} from 'expo-iap';

import type { Offer } from '../../src/domain/entitlement/offer';
import { LIFETIME_ID, YEARLY_ID } from '../../src/domain/entitlement/product';
import type { ListedPurchase } from './fake-store';

const ANDROID_TRIAL_PHASE: PricingPhaseAndroid = {
  billingCycleCount: 1,
  billingPeriod: 'P7D',
  formattedPrice: 'Free',
  priceAmountMicros: '0',
  priceCurrencyCode: 'USD',
  recurrenceMode: 2,
};

const IOS_TRIAL_OFFER: SubscriptionOffer = {
  id: '',
  type: 'introductory',
  displayPrice: '$0.00',
  price: 0,
  paymentMode: 'free-trial',
  period: { unit: 'day', value: 7 },
  periodCount: 1,
};

function buildCommonFields(id: string) {
  return { id, title: id, description: '', currency: 'USD' };
}

function buildAndroidOffers(offer: Offer): SubscriptionOffer[] {
  const recurringPhase: PricingPhaseAndroid = {
    billingCycleCount: 0,
    billingPeriod: offer.productId === YEARLY_ID ? 'P1Y' : 'P1M',
    formattedPrice: offer.displayPrice,
    priceAmountMicros: String(Math.round(offer.amount * 1_000_000)),
    priceCurrencyCode: 'USD',
    recurrenceMode: 1,
  };
  const baseOffer: SubscriptionOffer = {
    id: 'base',
    type: 'introductory',
    displayPrice: offer.displayPrice,
    price: offer.amount,
    offerTokenAndroid: `${offer.productId}-base-token`,
    pricingPhasesAndroid: { pricingPhaseList: [recurringPhase] },
  };
  const trialOffer: SubscriptionOffer = {
    id: 'trial',
    type: 'promotional',
    displayPrice: 'Free',
    price: 0,
    offerTokenAndroid: `${offer.productId}-trial-token`,
    pricingPhasesAndroid: { pricingPhaseList: [ANDROID_TRIAL_PHASE, recurringPhase] },
  };
  return offer.introPhases.length > 0 ? [baseOffer, trialOffer] : [baseOffer];
}

/** Without `offer`, returns the blank entry that Google Play lists for an unsold product. */
export function buildAndroidProduct(sku: string, offer?: Offer): Product | ProductSubscription {
  const fields = { ...buildCommonFields(sku), platform: 'android', nameAndroid: sku } as const;
  if (!offer) {
    return { ...fields, type: 'in-app', displayPrice: '', productStatusAndroid: 'not-found' };
  }
  const { displayPrice, amount: price } = offer;
  const product = { ...fields, displayPrice, price, productStatusAndroid: 'ok' } as const;
  if (sku === LIFETIME_ID) return { ...product, type: 'in-app' };
  return {
    ...product,
    type: 'subs',
    displayPrice: offer.introPhases.length > 0 ? 'Free' : displayPrice,
    subscriptionOffers: buildAndroidOffers(offer),
  };
}

export function buildIosProduct(offer: Offer): Product | ProductSubscription {
  const product = {
    ...buildCommonFields(offer.productId),
    platform: 'ios',
    displayPrice: offer.displayPrice,
    price: offer.amount,
    displayNameIOS: offer.productId,
    isFamilyShareableIOS: false,
    jsonRepresentationIOS: '{}',
  } as const;
  if (offer.productId === LIFETIME_ID) {
    return { ...product, type: 'in-app', typeIOS: 'non-consumable' };
  }
  const hasTrial = offer.introPhases.length > 0;
  return {
    ...product,
    type: 'subs',
    typeIOS: 'auto-renewable-subscription',
    subscriptionGroupIdIOS: 'pro',
    introductoryPricePaymentModeIOS: hasTrial ? 'free-trial' : 'empty',
    subscriptionOffers: hasTrial ? [IOS_TRIAL_OFFER] : [],
  };
}

export function getPurchaseToken(productId: string): string {
  return `${productId}-purchase-token`;
}

export function buildPurchase(purchase: ListedPurchase, platform: IapPlatform): Purchase {
  const { productId, state, isAcknowledged } = purchase;
  const isSubscription = productId !== LIFETIME_ID;
  const isSuspended = state === 'suspended';
  const fields = {
    id: `${productId}-transaction`,
    transactionId: `${productId}-transaction`,
    productId,
    purchaseState: state === 'pending' ? 'pending' : 'purchased',
    purchaseToken: getPurchaseToken(productId),
    isAutoRenewing: isSubscription,
    quantity: 1,
    transactionDate: 0,
  } as const;
  if (platform === 'ios') {
    const renewalInfo = { willAutoRenew: true, isInBillingRetry: isSuspended };
    return { ...fields, store: 'apple', renewalInfoIOS: isSubscription ? renewalInfo : null };
  }
  return {
    ...fields,
    store: 'google',
    isAcknowledgedAndroid: isAcknowledged,
    isSuspendedAndroid: isSuspended,
  };
}
