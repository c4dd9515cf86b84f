import { captureException, init } from '@sentry/react-native';

import type { CrashReporter } from './dependencies';
import { scrubCrashEvent } from './scrubCrashEvent';

/** Starts Sentry, which from then on also reports uncaught errors and unhandled rejections. */
export function startCrashReporter(dsn: string, appVersion: string): CrashReporter {
  init({
    dsn,
    release: `platemark@${appVersion}`,
    // The native SDKs send their events without calling `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    beforeSend: scrubCrashEvent,
  });
  return { reportError: (error) => void captureException(error) };
}
