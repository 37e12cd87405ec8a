import NetInfo from '@react-native-community/netinfo';

// The library would otherwise poll a Google address. The app asks its own backend instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells whether the phone has a network, now and at each change. Returns a function that stops it. */
export const watchNetwork = onChange =>
  NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );
