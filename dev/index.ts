import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createRootComponent } from '@/bootstrap/createRootComponent';
import { createAppDependencies } from '@/services/createAppDependencies';
import type { AppDependencies } from '@/services/dependencies';

import { createBrowserDependencies } from './browser/createBrowserDependencies';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080';

function startApp(dependencies: AppDependencies): void {
  registerRootComponent(createRootComponent(dependencies));
}

if (Platform.OS === 'web') {
  void createBrowserDependencies(apiUrl).then(startApp);
} else {
  startApp(createAppDependencies(apiUrl));
}
