const FIX_OPTIONS = { timeout: 10_000, maximumAge: 30_000 };
const WATCH_OPTIONS = { distanceFilter: 30, interval: 5000 };

// Approximate location is good to a few kilometres, a cell tower to about one.
const PRECISE_WITHIN_M = 500;

// A standing car has no heading: iOS reports -1, Android 0 and a browser NaN or null.
const toPosition = ({ coords: { latitude, longitude, heading, speed } }) => ({
  lat: latitude,
  lng: longitude,
  ...(speed > 2 && heading != null && heading >= 0 && { heading }),
});

/**
 * Positions from a W3C-style geolocation object, which the phone and the browser both have.
 * `errorEndsWatch()` says whether a watch that has failed stays silent for good.
 */
export function positionsFrom(geolocation, errorEndsWatch = () => false) {
  let latest = null;
  let watches = 0;

  async function fix(enableHighAccuracy) {
    // On iOS a request would stop a running watch, whose latest fix is as good.
    if (watches > 0) return latest;
    latest = null;
    return new Promise(resolve =>
      geolocation.getCurrentPosition(
        reading => resolve((latest = toPosition(reading))),
        () => resolve(null),
        { ...FIX_OPTIONS, enableHighAccuracy },
      ),
    );
  }

  /** Resolves to `{ lat, lng, heading? }`, or null when there is no fix. */
  async function currentPosition() {
    // Indoors and in a car park there is no satellite fix, but the network still knows the place.
    return (await fix(true)) ?? fix(false);
  }

  /**
   * Follows the phone, and returns the function that stops it. `onQuality` hears 'precise' or
   * 'approximate' before each position, and 'off' if none will come.
   */
  function watchPosition(onPosition, onQuality) {
    let id;
    function start(enableHighAccuracy) {
      id = geolocation.watchPosition(
        reading => {
          const isPrecise = reading.coords.accuracy <= PRECISE_WITHIN_M;
          onQuality(isPrecise ? 'precise' : 'approximate');
          onPosition((latest = toPosition(reading)));
        },
        () => {
          if (!errorEndsWatch()) return;
          if (!enableHighAccuracy) return onQuality('off');
          geolocation.clearWatch(id);
          start(false);
        },
        { ...WATCH_OPTIONS, enableHighAccuracy },
      );
    }
    watches += 1;
    start(true);
    return () => {
      watches -= 1;
      geolocation.clearWatch(id);
    };
  }

  return { currentPosition, watchPosition };
}
