import { countChargers } from '#rules';
import { request } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { pushChannel, stationTopic } from '@/services/pushChannel';
import { chargersRead, watchExpired } from '@/store/slices/watchSlice';
import { POLL_MS, WATCH_LIFETIME_MS } from './rules';
import { findReplacements } from './replanning';

/** A station's chargers; none if it has been withdrawn, and null if the backend cannot say. */
const fetchChargers = stationId =>
  request(ENDPOINTS.chargers, { path: { id: stationId } }).then(
    ({ chargers }) => chargers,
    ({ status, code }) => (status === 404 && code ? [] : null),
  );

/** Follows one station, by push and by polling, until the watch's time is up or `stop` is called. */
export function watchChargers(dispatch, { stationId, need, startedAt }) {
  const topic = stationTopic(stationId);
  const msLeft = () => startedAt + WATCH_LIFETIME_MS - Date.now();
  const expire = () => dispatch(watchExpired());
  let turn = 0;

  function record(chargers) {
    const counts = chargers && countChargers(chargers, need, Date.now());
    dispatch(chargersRead({ stationId, counts }));
  }

  async function poll() {
    // Timers stand still while a phone sleeps, so the clock has the last word.
    if (msLeft() <= 0) return expire();
    const mine = ++turn;
    const chargers = await fetchChargers(stationId);
    // A push or a later poll has overtaken this one.
    return mine === turn && record(chargers);
  }

  const removers = [
    pushChannel.onMessage(message => {
      if (message.topic !== topic) return;
      turn += 1;
      if (msLeft() > 0) record(message.data.chargers);
      else expire();
    }),
    pushChannel.onJoined(joined => joined === topic && poll()),
  ];
  pushChannel.subscribe(topic);
  const polling = setInterval(() => {
    poll();
    dispatch(findReplacements());
  }, POLL_MS);
  const expiry = setTimeout(expire, Math.max(0, msLeft()));

  return {
    poll,
    stop() {
      turn += 1;
      clearInterval(polling);
      clearTimeout(expiry);
      for (const remove of removers) remove();
      pushChannel.unsubscribe(topic);
    },
  };
}
