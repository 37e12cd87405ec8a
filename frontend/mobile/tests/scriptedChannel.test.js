import { countChargers } from '#rules';
import { ALERTS_TOPIC, stationTopic } from '@/services/pushChannel';
import { sampleScript } from '@/services/pushChannel/sampleScript';
import {
  createScriptedChannel,
  SCRIPT_STEP_MS,
} from '@/services/pushChannel/scriptedChannel';
import { describeAlert } from '@/services/alerts/presentation';

const STATE = {
  favorites: {
    all: [
      { kind: 'fuel', stationId: 'F1', name: 'Hanbit' },
      { kind: 'charge', stationId: 'C1', name: 'Plaza' },
    ],
  },
  subsidy: { watchedRegionCodes: ['1100'] },
  vehicles: { all: [{ nickname: 'Commuter', modelName: 'Ioniq 5' }] },
};

let channel;
let received;

beforeEach(() => {
  jest.useFakeTimers();
  channel = createScriptedChannel(sampleScript);
  received = [];
  channel.onMessage(({ data }) => received.push(data));
  channel.connect({ getState: () => STATE });
});

afterEach(() => jest.useRealTimers());

test('it plays a price drop, a free charger, a reallocation and a recall, each marked as scripted', () => {
  channel.subscribe(ALERTS_TOPIC);
  jest.runAllTimers();
  expect(
    received.map(({ alert }) => describeAlert(alert, STATE).title),
  ).toEqual([
    '[Scripted] Price change at Hanbit',
    '[Scripted] Charger free at Plaza',
    '[Scripted] EV subsidy reopened in My region',
    '[Scripted] Recall for Commuter (Ioniq 5)',
  ]);
});

test('a followed station fills up', () => {
  channel.subscribe(stationTopic('C1'));
  jest.runAllTimers();
  const [{ stationId, chargers }] = received;
  expect(stationId).toBe('C1');
  expect(
    countChargers(
      chargers,
      { connectors: ['nacs'], speed: 'fast' },
      Date.now(),
    ),
  ).toMatchObject({ total: 1, charging: 1 });
});

test('a topic stays live until its last holder lets go', () => {
  channel.subscribe(ALERTS_TOPIC);
  channel.subscribe(ALERTS_TOPIC);
  channel.unsubscribe(ALERTS_TOPIC);
  jest.advanceTimersByTime(SCRIPT_STEP_MS);
  channel.unsubscribe(ALERTS_TOPIC);
  jest.runAllTimers();
  expect(received).toHaveLength(1);
});
