import { screen, fireEventAsync, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { draftChanged } from '@/store/slices/planSlice';
import { selectActiveVehicle } from '@/store/slices/vehiclesSlice';
import { fill, press } from './gestures';

export const BUSAN = '부산광역시';

/** Gives the phone navigation apps by their link's scheme. Returns the list of links that get opened. */
export function installApps(...schemes) {
  const opened = [];
  const isInstalled = url =>
    schemes.some(scheme => url.startsWith(`${scheme}:`));
  Linking.canOpenURL = async url => isInstalled(url);
  Linking.openURL = async url => {
    if (!isInstalled(url)) throw new Error(`No app opens ${url}`);
    opened.push(url);
  };
  return opened;
}

export const resultOf = app => app.store.getState().plan.result;

/** The option that the result opens on. */
export const suggestedIn = ({ options, suggested }) =>
  options.find(({ kind }) => kind === suggested);

export const untilPlanned = app =>
  waitFor(() => expect(resultOf(app).awaitedId).toBeNull());

/** Noon in Korea on the 20th of a month of next year, from 1. A battery's range, tolls and opening hours go by it. */
export const noonIn = month =>
  Date.UTC(new Date().getUTCFullYear() + 1, month - 1, 20, 3);

export const leaveInMay = app =>
  app.store.dispatch(draftChanged({ departAt: noonIn(5) }));

export const openRoutePlan = () => press('Route Plan');

/** Takes the best result for a name, in the open place picker. */
export async function searchFor(name) {
  await fill({ 'Place or address': name });
  const [best] = await screen.findAllByLabelText(new RegExp(`^${name}(,|$)`));
  await fireEventAsync.press(best);
}

export async function choosePlace(end, name) {
  await press(new RegExp(`^${end}:`));
  await searchFor(name);
}

/** Submits the form, and gives the plan that the app then holds. */
export async function submitTrip(app) {
  await press(/^Find the (cheapest stop|best stops)$/);
  await screen.findByLabelText('Back');
  await untilPlanned(app);
  return resultOf(app).plan;
}

export async function fillTrip({ from, to = BUSAN, level = 20, target } = {}) {
  await openRoutePlan();
  if (from) await choosePlace('From', from);
  await choosePlace('To', to);
  await fill({ 'Level now': String(level) });
  if (target) await fill({ Target: String(target) });
}

/** From any tab to a plan, through the screens. */
export async function planTrip(app, trip) {
  await fillTrip(trip);
  return submitTrip(app);
}

/** Plans for the active plug-in car and starts the suggested option, which it gives. */
export async function startWatch(app, trip = { level: 40 }) {
  // A watch leaves now, so the season is kept out by the range rather than the date.
  const { id } = selectActiveVehicle(app.store.getState());
  app.store.dispatch(draftChanged({ rangePctByVehicle: { [id]: 80 } }));
  const plan = await planTrip(app, trip);
  await press('Start');
  await screen.findByText(/^\d+ of \d+ free$/);
  return suggestedIn(plan);
}
