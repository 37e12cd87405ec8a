import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { sessionToken } from '@/api/client';
import { THEMES } from '@/config/theme';
import {
  setGasoline,
  untilBackendKnows,
  untilHistoryHas,
} from './support/alerting';
import {
  doubleTap,
  expectGone,
  fill,
  openStation,
  press,
} from './support/gestures';
import { EV, FUEL_CAR, phone, setUpApp } from './support/harness';
import { fuelStationsByPrice } from './support/nearby';

const app = setUpApp();

const CREDENTIALS = {
  Email: 'driver@example.com',
  Password: 'a long password',
};

const favoriteIds = () =>
  app.store.getState().favorites.all.map(({ stationId }) => stationId);
const expectOnServer = ids =>
  waitFor(async () => {
    const { favorites } = await app.callAsDriver('GET', '/favorites');
    expect(favorites.map(({ stationId }) => stationId).sort()).toEqual(
      [...ids].sort(),
    );
  });

async function addFavorite({ id }) {
  await press('Home');
  await openStation(id);
  await press('Add to favorites');
  await press('Back');
}

async function openSettings() {
  await press('More');
  await press('Settings');
}

test('an account keeps a guest’s favorites through signing out and in, until it is deleted', async () => {
  const [first, second] = await fuelStationsByPrice(app);
  await app.launch();
  await addFavorite(first);
  await openSettings();
  await press('Account, Guest');
  await fill(CREDENTIALS);
  let finishSaving;
  phone.storageBusy = new Promise(resolve => (finishSaving = resolve));
  fireEvent.press(screen.getByText('Create account'));
  await waitFor(() =>
    expect(app.store.getState().session.user.email).toBe(CREDENTIALS.Email),
  );
  // Until it leaves, the screen offers nothing new for a thumb to land on.
  const offersDeletion = Boolean(screen.queryByText('Delete account'));
  finishSaving();
  expect(offersDeletion).toBe(false);

  await press(`Account, ${CREDENTIALS.Email}`);
  await press('Sign out');
  await press('Sign out');
  await screen.findByText('Signed out.');
  expect(favoriteIds()).toEqual([]);

  await press('Back');
  await addFavorite(second);
  await openSettings();
  await press('Account, Guest');
  await fill(CREDENTIALS);
  await press('Create account');
  expect(await screen.findByRole('alert')).toHaveTextContent(/account|email/i);
  await press('I have one');
  await fill({ Password: 'the wrong password' });
  await press('Sign in');
  await screen.findByText(/password is (wrong|incorrect)|wrong/i);
  await fill(CREDENTIALS);
  await press('Sign in');
  await screen.findByText('Signed in.');
  await waitFor(() =>
    expect(favoriteIds().sort()).toEqual([first.id, second.id].sort()),
  );

  await press(`Account, ${CREDENTIALS.Email}`);
  await press('Delete account');
  await press('Delete');
  await screen.findByLabelText('Account, Guest');
  expect(favoriteIds()).toEqual([]);
  expect(app.store.getState().vehicles.all).toMatchObject([
    { id: FUEL_CAR.id },
  ]);
});

const ACCOUNT = { email: CREDENTIALS.Email, password: CREDENTIALS.Password };
const OTHER = { email: 'other@example.com', password: CREDENTIALS.Password };

async function signInAs({ email, password }) {
  await fill({ Email: email, Password: password });
  await press('Sign in');
  await expectGone('Password');
}

async function signInFromGuest(account) {
  await press('Account, Guest');
  await press('I have one');
  await signInAs(account);
}

test('two phones on one account keep each other’s nickname, target and removal, and hear of its deletion', async () => {
  const [first, second, third] = await fuelStationsByPrice(app);
  const otherPhone = await app.createAccount(ACCOUNT);
  const saved = {
    kind: 'fuel',
    stationId: first.id,
    nickname: 'By home',
    fuelType: 'gasoline',
    targetPrice: 1000,
  };
  await otherPhone('PUT', '/favorites', {
    favorites: [saved, { kind: 'fuel', stationId: second.id }],
  });
  const expectSaved = async favorites => {
    await untilBackendKnows(app);
    expect((await otherPhone('GET', '/favorites')).favorites).toMatchObject(
      favorites,
    );
  };

  // As a guest: star the same station, star a new one, and leave a removal unsent.
  await app.launch();
  await addFavorite(first);
  await addFavorite(third);
  await app.control('fail', { path: '/favorites', status: 429, times: 100 });
  await openStation(second.id);
  await press('Add to favorites');
  await press('Remove from favorites');
  await press('Back');
  await openSettings();
  const guestToken = await sessionToken();
  await signInFromGuest(ACCOUNT);
  await expect(app.callWith(guestToken, 'GET', '/inbox')).rejects.toThrow(
    'userDeleted',
  );
  await app.control('fail', { path: '/favorites', status: 429, times: 0 });
  await press('Back');
  await press('Favorites');
  await screen.findByText('By home');
  await expectSaved([saved, { stationId: second.id }, { stationId: third.id }]);

  await openStation(first.id);
  await press(/^Target-price alert/);
  await otherPhone('PUT', '/favorites', {
    favorites: [{ ...saved, nickname: 'Renamed' }],
  });
  await fill({ 'Target price (₩ per litre)': '1100' });
  await doubleTap('Save');
  await expectGone('Save');
  await expectSaved([{ nickname: 'Renamed', targetPrice: 1100 }, {}, {}]);

  // The double tap went back one screen, and opening Favorites reads them again.
  await screen.findByLabelText('Nickname, Renamed');
  await otherPhone('PUT', '/favorites', {
    favorites: [{ ...saved, nickname: 'Once more' }],
  });
  await press('Back');
  expect(await screen.findByText('Once more')).toBeOnTheScreen();

  await openStation(first.id);
  await press(/^Nickname/);
  await otherPhone('PUT', '/favorites', { favorites: [], removed: [first.id] });
  await fill({ Nickname: 'Too late' });
  await press('Save');
  await screen.findByLabelText('Add to favorites');
  await expectSaved([{ stationId: second.id }, { stationId: third.id }]);

  await otherPhone('DELETE', '/auth/account');
  phone.setAppState('active');
  await screen.findByText(/^This account has been deleted/);
  await press('Continue as a guest');
  await expectGone('Continue as a guest');
  expect(favoriteIds()).toEqual([]);
});

test('an account whose creation was not answered is noticed once the backend can be reached', async () => {
  await app.launch();
  await openSettings();
  await press('Account, Guest');
  await fill(CREDENTIALS);
  app.airwaves.loseReplyTo('POST /auth/account');
  const mend = app.airwaves.answerInstead(/^GET \/auth\/session/, { body: '' });
  await press('Create account');
  await screen.findByText(/^The server cannot be reached/);

  mend();
  phone.setAppState('active');
  await screen.findByText('Signed in as');
  expect(screen.queryByText(/^You are a guest/)).toBeNull();
});

test('an account’s favorites and unsent edits never reach another, and wait for its return', async () => {
  const [first, second, third] = await fuelStationsByPrice(app);
  await app.createAccount(ACCOUNT);
  await app.createAccount(OTHER);
  const refuseEdits = times =>
    app.control('fail', { path: '/favorites', status: 429, times });
  await app.launch();
  await addFavorite(first);
  await openSettings();
  await signInFromGuest(ACCOUNT);
  await press('Back');
  await untilBackendKnows(app);
  await setGasoline(app, first.id, 1001);
  await untilHistoryHas(app, 1);

  await refuseEdits(100);
  await addFavorite(second);
  await openSettings();
  await press(`Account, ${ACCOUNT.email}`);
  await press('Sign out');
  await screen.findByText(/1 unread alert would be erased\.$/);
  await press('Sign out');
  await screen.findByText('Signed out.');
  await refuseEdits(0);
  await signInFromGuest(ACCOUNT);
  await expectOnServer([first.id, second.id]);

  await press('Back');
  await refuseEdits(100);
  await addFavorite(third);
  await app.control('revoke-sessions');
  await refuseEdits(0);
  await screen.findByText(/your favorites stay in this account/);
  await signInAs(OTHER);
  await untilBackendKnows(app);
  expect(favoriteIds()).toEqual([]);
  expect(await app.callAsDriver('GET', '/favorites')).toEqual({
    favorites: [],
  });
});

test('a 401 leads to sign-in, and favorites and an unsent report go on to the next session', async () => {
  const [first] = await fuelStationsByPrice(app);
  await app.launch();
  await addFavorite(first);
  await expectOnServer([first.id]);
  await openStation(first.id);
  app.setAirplaneMode(true);
  await press('Report');
  await press('Send report');
  await screen.findByText('Your report is waiting to be sent.');

  await app.control('revoke-sessions');
  app.setAirplaneMode(false);
  await screen.findByText('Continue as a guest');
  await app.relaunch();
  await press('Continue as a guest');
  await expectGone('Continue as a guest');
  await expectOnServer([first.id]);
  // Reports have a queue of their own, which may be behind.
  await waitFor(async () => expect(await app.reports()).toHaveLength(1));
  await screen.findByText(/^\d+ stations/);
  await expectGone(/as of /);
});

test('the token is in the keychain alone, lasts over a restart, and is not reused after a reinstall', async () => {
  await app.launch();
  await screen.findByText(/^\d+ stations/);
  await app.relaunch();
  await screen.findByText(/^\d+ stations/);
  const [token] = phone.keychain.values();
  expect(
    app.airwaves.requests.filter(line => line === 'POST /auth/session'),
  ).toHaveLength(1);
  expect(
    JSON.stringify([app.store.getState(), ...phone.settings.values()]),
  ).not.toContain(token);

  await app.close();
  phone.settings.clear();
  await app.open();
  await waitFor(() =>
    expect([...phone.keychain.values()]).not.toEqual([token]),
  );
});

test('the language follows the phone, and theme, language, card and navigation app can be set for good', async () => {
  const { operators } = await app.get('/fees');
  const { name } = operators.find(({ id }) => id === 'S1');
  await app.launch({ vehicles: [EV], language: 'ko-KR' });
  await press('더보기');
  await press('설정');
  await press('English');
  await press('Dark');
  await press('TMAP');
  await press('Charging card, No card');
  await press(name);

  await app.relaunch();
  await openSettings();
  expect(await screen.findByText(`${name} member card`)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'TMAP' })).toBeChecked();
  expect(StyleSheet.flatten(screen.getByText('Theme').props.style).color).toBe(
    THEMES.dark.colors.onSurface,
  );
  expect(
    app.airwaves.requests.findLast(line => line.includes('/stations/charge')),
  ).toContain('cardType=member&cardOperator=S1');
});
