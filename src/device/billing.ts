import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import type { BillingPort } from '../ports/billing';
import { createIapBilling } from './billing-adapter';

export function createBilling(): BillingPort | null {
  return createIapBilling(iap, Platform.OS === 'ios' ? 'ios' : 'android');
}
