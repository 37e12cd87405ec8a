import { AppState } from 'react-native';
import { showNotification } from '@/device/notifications';
import { i18n } from '@/i18n';
import { recordAlert } from '@/services/alerts';
import { appOpened } from '@/store/lifecycle';
import { selectTrip } from '@/store/slices/watchSlice';
import { forecastAtRefill } from './forecastRules';
import { haltOf } from './legRules';
import { statusOf } from './statusRules';
import { needsTracking, stageOf } from './tripRules';
import { describeFill } from './wording';

// The alert says how many alternatives there are, but a slow search must not hold it back.
const ALERT_PATIENCE_MS = 4000;

/** Raises the alert for a trouble, unless that has passed meanwhile. Its id is stable, so a restart does not repeat it. */
async function alertOnce({ dispatch, getState, condition }, trouble) {
  const at = selectTrip(getState()).troubles[trouble];
  const holds = trip => trip?.troubles[trouble] === at;
  await condition((_action, state) => {
    const { trip, offersFailure } = state.watch;
    return (
      !holds(trip) ||
      Boolean(offersFailure) ||
      trip.offers?.stage === stageOf(trip)
    );
  }, ALERT_PATIENCE_MS);
  const trip = selectTrip(getState());
  if (!holds(trip)) return;
  const { stationId, place } =
    trouble === 'outOfReach' ? forecastAtRefill(trip).goal : haltOf(trip);
  await dispatch(
    recordAlert({
      id: `guidance-${stationId ?? 'trip'}-${at}`,
      type: 'guidance',
      targetId: stationId,
      data: {
        stationName: place.name,
        alternatives: trip.offers?.choices.length,
        ...(trouble === 'outOfReach' && { isOutOfReach: true }),
        ...(trouble === 'passed' && { isPassed: true }),
      },
    }),
  );
}

const pauses = (action, state, before) =>
  selectTrip(before) &&
  needsTracking(selectTrip(before)) &&
  ['arrived', 'unwatched'].includes(selectTrip(state)?.phase);

/** Leaves a way back into the trip over the navigation app. A driver who is no longer watched must hear of it. */
function notifyOfPause({ alertPrefs: { muted, mode }, watch }) {
  if (AppState.currentState === 'active' || muted.includes('guidance')) return;
  const status = statusOf(watch, Date.now());
  const facts = {
    name: haltOf(watch.trip).place.name,
    fill: status === 'filling' && describeFill(i18n.t, watch.trip),
  };
  showNotification({
    id: 'guidance-paused',
    mode: status === 'unwatched' ? mode : 'silent',
    title: i18n.t(`watch.paused.${status}.title`, facts),
    body: i18n.t(`watch.paused.${status}.body`, facts),
    data: { type: 'guidance' },
  }).catch(() => {});
}

export function startAlerting({ listen }) {
  for (const trouble of ['passed', 'outOfReach', 'full']) {
    const since = state => selectTrip(state)?.troubles[trouble];
    listen({
      predicate: (action, state, before) =>
        since(state) &&
        (appOpened.match(action) || since(state) !== since(before)),
      effect: (_action, api) => alertOnce(api, trouble),
    });
  }
  listen({
    predicate: pauses,
    effect: (_action, { getState }) => notifyOfPause(getState()),
  });
}
