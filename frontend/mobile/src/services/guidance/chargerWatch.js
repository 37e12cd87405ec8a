import { countChargers } from '#rules';
import { request } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { pushChannel, stationTopic } from '@/services/pushChannel';
import { chargersRead } from '@/store/slices/watchSlice';

/** A station's chargers; none if it has been withdrawn, and null if the backend cannot say. */
const fetchChargers = stationId =>
  request(ENDPOINTS.chargers, { path: { id: stationId } }).then(
    ({ chargers }) => chargers,
    ({ status, code }) => (status === 404 && code ? [] : null),
  );

/** Follows one station by push, and by `poll` whenever that is called, until `stop`. */
export function watchChargers(dispatch, { stationId, need }) {
  const topic = stationTopic(stationId);
  let turn = 0;

  function record(chargers, at) {
    const counts = chargers && countChargers(chargers, need, at);
    dispatch(chargersRead({ stationId, counts, at }));
  }

  async function poll() {
    const mine = ++turn;
    const askedAt = Date.now();
    const chargers = await fetchChargers(stationId);
    // Otherwise a push or a later poll has overtaken this one.
    if (mine === turn) record(chargers, askedAt);
  }

  const removers = [
    pushChannel.onMessage(message => {
      if (message.topic !== topic) return;
      turn += 1;
      record(message.data.chargers, Date.now());
    }),
    pushChannel.onJoined(joined => joined === topic && poll()),
  ];
  pushChannel.subscribe(topic);

  return {
    poll,
    stop() {
      turn += 1;
      for (const remove of removers) remove();
      pushChannel.unsubscribe(topic);
    },
  };
}
