const FIX_OPTIONS = {
  enableHighAccuracy: true,
  timeout: 10_000,
  maximumAge: 30_000,
};
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 30,
  interval: 5000,
};

// A standing car has no heading: iOS reports -1, Android 0 and a browser NaN or null.
const toPosition = ({ coords: { latitude, longitude, heading, speed } }) => ({
  lat: latitude,
  lng: longitude,
  ...(speed > 2 && heading != null && heading >= 0 && { heading }),
});

/** Positions from a W3C-style geolocation object, which the phone and the browser both have. */
export const positionsFrom = geolocation => ({
  /** Resolves to `{ lat, lng, heading? }`, or null when there is no fix. */
  currentPosition() {
    const fix = options =>
      new Promise(resolve =>
        geolocation.getCurrentPosition(
          reading => resolve(toPosition(reading)),
          () => resolve(null),
          options,
        ),
      );
    // Indoors and in a car park there is no satellite fix, but the network still knows the place.
    return fix(FIX_OPTIONS).then(
      position =>
        position ?? fix({ ...FIX_OPTIONS, enableHighAccuracy: false }),
    );
  },

  /** Returns a function that stops it. A lost fix is skipped: the next one follows by itself. */
  watchPosition(onPosition) {
    const id = geolocation.watchPosition(
      reading => onPosition(toPosition(reading)),
      () => {},
      WATCH_OPTIONS,
    );
    return () => geolocation.clearWatch(id);
  },
});
