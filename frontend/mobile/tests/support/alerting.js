import { waitFor } from '@testing-library/react-native';
import { favoriteSaved } from '@/store/slices/favoritesSlice';
import { newId } from '@/utils/newId';
import '../../index';
import { scheduler } from './fakes/backgroundFetch';
import { tray } from './fakes/notifee';
import { press } from './gestures';

export const SEOUL_REGION = { regionCode: '1100', regionName: '서울특별시' };

export async function openFromMore(row) {
  await press('More');
  await press(new RegExp(`^${row}`));
}

export const shownTitles = () => tray.shown.map(({ title }) => title);

export const historyOf = app => app.store.getState().alerts.history;

/** An alert is notified before it is recorded, so once the history has it the tray is final. */
export const untilHistoryHas = (app, count) =>
  waitFor(() => expect(historyOf(app)).toHaveLength(count));

/** Waits until the backend knows this phone's favorites, vehicles and regions. */
export const untilBackendKnows = app =>
  waitFor(() => {
    const { alerts, outbox, session, subsidy, vehicles } = app.store.getState();
    expect(outbox.entries).toEqual([]);
    expect(alerts.cursors[session.user?.id]).toBeDefined();
    expect(JSON.parse(alerts.subscribed)).toMatchObject({
      subsidyRegions: subsidy.watchedRegionCodes,
      models: vehicles.all.map(({ modelName }) => ({ modelName })),
    });
  });

export function saveFavorite(app, stationId, details) {
  const kind = stationId.startsWith('SF') ? 'fuel' : 'charge';
  const favorite = {
    id: newId(),
    kind,
    stationId,
    ...(kind === 'fuel' && { fuelType: 'gasoline' }),
  };
  app.store.dispatch(
    favoriteSaved({ editId: newId(), favorite, changes: details }),
  );
}

export const setGasoline = (app, stationId, won) =>
  app.control('fuel-price', { stationId, fuelType: 'gasoline', won });

/** The system wakes the closed app with no screen, through the task that index.js registers. */
export async function fetchInBackground(app) {
  const taskId = newId();
  await scheduler.headlessTask({ taskId });
  expect(scheduler.finished).toContain(taskId);
  await app.close();
}
