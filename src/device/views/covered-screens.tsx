import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** A phone's navigators hide a covered screen and keep its layout. */
export { Fragment as HiddenWhileCovered } from 'react';
