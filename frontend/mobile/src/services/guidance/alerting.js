import { AppState } from 'react-native';
import { showNotification } from '@/device/notifications';
import { i18n } from '@/i18n';
import { recordAlert } from '@/services/alerts';
import { formatPct } from '@/services/planning/wording';
import {
  chargersRead,
  selectRunningWatch,
  selectTrip,
} from '@/store/slices/watchSlice';
import { levelToLeaveWith } from './levelRules';
import { findReplacements } from './replanning';
import { hasArrived, isRunning } from './rules';

// The alert says how many alternatives there are, but a slow search must not hold it back.
const ALERT_PATIENCE_MS = 4000;

/**
 * Raises the alert that the watch's field `since` dates, unless it has passed meanwhile. Its id is
 * stable, so a restart repeats the search but not the alert.
 */
async function alertOnce({ dispatch, getState, delay }, since) {
  const { stationId, stop, [since]: at } = selectRunningWatch(getState());
  await Promise.race([dispatch(findReplacements()), delay(ALERT_PATIENCE_MS)]);
  if (selectTrip(getState())?.[since] !== at) return;
  await dispatch(
    recordAlert({
      id: `guidance-${stationId}-${at}`,
      type: 'guidance',
      targetId: stationId,
      data: {
        stationName: stop.name,
        alternatives: getState().watch.replacements.choices?.length,
        ...(since === 'outOfReachAt' && { isOutOfReach: true }),
      },
    }),
  );
}

// A filling is confirmed by the first full reading, also the first after a restart.
const confirmsFilling = (action, state, before) =>
  chargersRead.match(action) &&
  state.watch.current?.state === 'alerted' &&
  (before.watch.current.state === 'watching' || !before.watch.reading);

const fallsOutOfReach = (_action, state, before) =>
  Boolean(state.watch.current?.outOfReachAt) &&
  !before.watch.current.outOfReachAt;

const pauses = (_action, state, before) =>
  isRunning(before.watch.current) && selectTrip(state)?.state === 'ended';

/** Leaves a way back into the trip over the navigation app. A driver who is no longer watched must hear of it. */
function notifyOfPause(state) {
  const { muted, mode } = state.alertPrefs;
  if (AppState.currentState === 'active' || muted.includes('guidance')) return;
  const watch = selectTrip(state);
  const reason = watch.alertedAt ? 'arrivedFull' : watch.endedBy;
  const facts = {
    name: watch.stop.name,
    level: formatPct(levelToLeaveWith(watch)),
  };
  showNotification({
    id: 'guidance-paused',
    mode: hasArrived(watch) ? 'silent' : mode,
    title: i18n.t(`watch.paused.${reason}.title`, facts),
    body: i18n.t(`watch.paused.${reason}.body`, facts),
    data: { type: 'guidance' },
  }).catch(() => {});
}

export function startAlerting({ listen }) {
  listen({
    predicate: confirmsFilling,
    effect: (_action, api) => alertOnce(api, 'alertedAt'),
  });
  listen({
    predicate: fallsOutOfReach,
    effect: (_action, api) => alertOnce(api, 'outOfReachAt'),
  });
  listen({
    predicate: pauses,
    effect(_action, { dispatch, getState }) {
      notifyOfPause(getState());
      dispatch(findReplacements());
    },
  });
}
