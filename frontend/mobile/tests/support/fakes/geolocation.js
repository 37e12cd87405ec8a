import { phone } from '../phone';

function report(onReading, onError) {
  if (!phone.locationGranted || !phone.position) return onError({ code: 2 });
  const { lat, lng, heading = -1 } = phone.position;
  return onReading({
    coords: {
      latitude: lat,
      longitude: lng,
      heading,
      speed: heading < 0 ? 0 : 20,
    },
  });
}

export default {
  setRNConfiguration(configuration) {
    phone.locationConfiguration = configuration;
  },
  getCurrentPosition: report,
  watchPosition(onReading, onError) {
    const listener = () => report(onReading, onError);
    phone.positionListeners.add(listener);
    return listener;
  },
  clearWatch: listener => phone.positionListeners.delete(listener),
};
