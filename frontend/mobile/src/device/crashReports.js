import * as Sentry from '@sentry/react-native';
import { env } from '@/config/env';
import { withoutPositions } from './withoutPositions';

export function startCrashReports() {
  if (!env.sentryDsn) return;
  Sentry.init({
    dsn: env.sentryDsn,
    sendDefaultPii: false,
    // The native SDKs record request URLs themselves, out of the reach of beforeSend.
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
    enableAutoSessionTracking: false,
    beforeSend: withoutPositions,
  });
}

/** Reports an error that the app caught and outlived. */
export const reportError = error => Sentry.captureException(error);
