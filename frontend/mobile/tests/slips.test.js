import * as Sentry from '@sentry/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Snackbar } from 'react-native-paper';
import { toastShown } from '@/store/slices/toastSlice';
import { openFromMore } from './support/alerting';
import {
  expectGone,
  listedStationIds,
  openStation,
  press,
  tapTwiceOnto,
} from './support/gestures';
import { setUpApp } from './support/harness';

const app = setUpApp();

test('a second tap does not act on the step, screen or dialog that the first one brought, and a later one does', async () => {
  await app.control('inbox', {
    kind: 'notice',
    title: 'Hello',
    body: 'News',
    popup: true,
  });
  await app.launch({ fresh: true, position: null });
  await tapTwiceOnto('Pick a region instead', 'Busan');
  expect(app.store.getState().settings.region).toBeNull();
  await tapTwiceOnto('Seoul', 'Not now', 450);
  await press('Back');

  await tapTwiceOnto('Close', 'Filters');
  expect(screen.queryByText('Show stations')).toBeNull();
  await tapTwiceOnto('More', 'Settings');
  expect(screen.queryByText('Theme')).toBeNull();
  await press('Settings');
  await press('Account, Guest');
  await tapTwiceOnto(/^Delete/, 'Delete');
  await press('Cancel');
  expect(app.airwaves.requests).not.toContain('DELETE /auth/account');
});

test('a Wi-Fi portal’s page, under any status, is no connection: saved stations stay, and nothing is lost', async () => {
  await app.launch();
  await screen.findByText(/^\d+ stations/);
  const listed = listedStationIds();
  await openStation(listed[0]);

  for (const [sent, status] of [200, 401, 404].entries()) {
    const logIn = app.airwaves.answerInstead(/./, {
      status,
      body: '<html>Log in to use this Wi-Fi</html>',
    });
    await press('Report');
    await press('Send report');
    await screen.findByText('Your report is waiting to be sent.');
    await press('Back');
    await press('Refresh');
    await screen.findByText(/^Offline · as of/);
    expect(listedStationIds()).toEqual(listed);

    logIn();
    await press('Refresh');
    await waitFor(async () =>
      expect(await app.reports()).toHaveLength(sent + 1),
    );
    await openStation(listed[0]);
  }
});

test('a screen that fails says so, is reported, leaves the others working, and can be tried again', async () => {
  await app.launch();
  await screen.findByText(/^\d+ stations/);
  const mend = app.airwaves.answerInstead(/subsidies/, {
    type: 'application/json',
    body: '{"regions": 1, "models": 1}',
  });
  await openFromMore('.*[Ss]ubsid');
  await screen.findByText('This screen could not be shown');
  expect(Sentry.captureException.mock.calls[0][0].name).toBe('TypeError');
  expect(screen.getByLabelText('Back')).toBeOnTheScreen();
  expect(app.takeLoggedErrors()).not.toEqual([]);

  mend();
  await press('Try again');
  await expectGone('This screen could not be shown');
  await screen.findAllByText('서울특별시');
});

test('a message is not taken away by the timer of the one before it', async () => {
  await app.launch();
  const show = async text => {
    await act(async () => app.store.dispatch(toastShown(text)));
    return screen.UNSAFE_getByType(Snackbar).props.onDismiss;
  };
  const endFirst = await show('First');
  const endSecond = await show('Second');
  await act(async () => endFirst());
  expect(screen.getByText('Second')).toBeOnTheScreen();
  await act(async () => endSecond());
  expect(screen.queryByText('Second')).toBeNull();
});
