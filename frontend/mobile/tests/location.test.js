import { Platform } from 'react-native';
import { currentPosition, watchPosition } from '@/device/location';
import { phone } from './support/phone';
import { SEOUL } from './support/samples';

const HOME = { lat: SEOUL.lat, lng: SEOUL.lng };
const SUWON = { lat: 37.26, lng: 127.03 };

const settle = () => new Promise(resolve => setTimeout(resolve));

let stop;
async function startWatching() {
  const seen = { positions: [], quality: null };
  stop = watchPosition(
    position => seen.positions.push(position),
    quality => (seen.quality = quality),
  );
  await settle();
  return seen;
}

beforeEach(() => {
  phone.wipe();
  phone.locationGranted = true;
});
afterEach(() => {
  stop();
  expect(phone.positionListeners.size).toBe(0);
});

describe.each(['ios', 'android'])('a watch on %s', platform => {
  beforeEach(() => (Platform.OS = platform));

  test('starts with where the car stands, and goes on behind another app', async () => {
    const seen = await startWatching();
    phone.setAppState('background');
    phone.moveTo(SUWON);
    expect(seen.positions).toEqual([HOME, SUWON]);
  });

  test('outlives a question for the current position', async () => {
    const seen = await startWatching();
    expect(await currentPosition()).toEqual(HOME);
    phone.moveTo(SUWON);
    expect(seen.positions).toEqual([HOME, SUWON]);
    expect(await currentPosition()).toEqual(SUWON);
  });

  test('outlives the second try of a question that found no satellite', async () => {
    phone.position = null;
    const asked = currentPosition();
    const seen = await startWatching();
    await asked;
    phone.moveTo(SUWON);
    expect(seen.positions).toEqual([SUWON]);
  });

  test('follows the car on approximate location, and says so', async () => {
    phone.preciseLocation = false;
    const seen = await startWatching();
    phone.moveTo(SUWON);
    expect(seen).toEqual({ positions: [HOME, SUWON], quality: 'approximate' });
  });
});

test('Android with location switched off says that there is none', async () => {
  Platform.OS = 'android';
  phone.locationOn = false;
  expect(await startWatching()).toEqual({ positions: [], quality: 'off' });
});
