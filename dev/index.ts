import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement, type ComponentType } from 'react';
import { Platform } from 'react-native';

import { createRootComponent } from '@/bootstrap/createRootComponent';
import { createAppDependencies } from '@/services/createAppDependencies';
import type { AppDependencies } from '@/services/dependencies';

import { createFakeBilling, type PaymentPrompt } from './billing/createFakeBilling';
import { promptInBrowser, promptOnDevice } from './billing/paymentPrompts';
import { BrowserFontScaling } from './browser/BrowserFontScaling';
import { createBrowserDependencies } from './browser/createBrowserDependencies';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080';

/** Set it to `none` in the preview's local storage to run without billing, as a release does. */
const BILLING_OVERRIDE_KEY = 'platemark.dev.billing';

function createApp(dependencies: AppDependencies, promptForPayment?: PaymentPrompt): ComponentType {
  const billing = promptForPayment && createFakeBilling(dependencies, promptForPayment);
  return createRootComponent({ ...dependencies, billing });
}

if (Platform.OS === 'web') {
  const prompt =
    localStorage.getItem(BILLING_OVERRIDE_KEY) === 'none' ? undefined : promptInBrowser;
  void createBrowserDependencies(apiUrl).then((dependencies) => {
    const App = createApp(dependencies, prompt);
    registerRootComponent(() => createElement(BrowserFontScaling, null, createElement(App)));
  });
} else {
  registerRootComponent(createApp(createAppDependencies(apiUrl), promptOnDevice));
}
