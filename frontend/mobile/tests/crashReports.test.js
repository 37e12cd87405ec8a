import * as Sentry from '@sentry/react-native';
import { env } from '@/config/env';
import { startCrashReports } from '@/device/crashReports';

function optionsWith(sentryDsn) {
  Sentry.init.mockClear();
  env.sentryDsn = sentryDsn;
  startCrashReports();
  return Sentry.init.mock.calls[0]?.[0];
}

test('crash reports are off without a DSN', () => {
  expect(optionsWith('')).toBeUndefined();
});

test('an event carries no position, in a URL, a message or a field, and keeps its stack', () => {
  const { beforeSend, maxBreadcrumbs, sendDefaultPii } = optionsWith(
    'https://key@sentry.example.com/1',
  );
  const url =
    'https://api.example.com/stations/fuel?lat=37.5663&lng=126.9779&radius=5';
  const stacktrace = {
    frames: [
      { filename: 'app:///index.android.bundle', lineno: 1, colno: 35012 },
    ],
  };
  const sent = beforeSend({
    release: 'com.evfuel@1.10.25+3',
    timestamp: 1799217000.5,
    exception: {
      values: [
        {
          value:
            'Cannot open kakaomap://route?sp=37.5663,126.9779 near 37.5663, 126.9779',
          stacktrace,
        },
      ],
    },
    breadcrumbs: [
      { category: 'xhr', data: { url, 'http.query': 'lat=37.5663' } },
    ],
    request: { url, query_string: 'lat=37.5663' },
    extra: {
      trip: {
        origin: { lat: 37.5663, lng: 126.9779 },
        path: [[37.5663, 126.9779]],
      },
    },
  });

  expect(JSON.stringify(sent)).not.toMatch(/5663|9779/);
  expect(sent).toMatchObject({
    release: 'com.evfuel@1.10.25+3',
    timestamp: 1799217000.5,
    exception: { values: [{ stacktrace }] },
    request: { url: 'https://api.example.com/stations/fuel' },
  });
  expect({ maxBreadcrumbs, sendDefaultPii }).toEqual({
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });
});
