import { API_URL, PUSH_CHANNEL, SENTRY_DSN } from '@env';

export const env = {
  apiUrl: API_URL || 'http://localhost:3000',
  sentryDsn: SENTRY_DSN,
  scriptedPush: __DEV__ && PUSH_CHANNEL === 'scripted',
  requireHttps: !__DEV__,
};
