import { useFocusEffect } from '@react-navigation/native';
import { Mutex } from 'async-mutex';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { readBrightness, setBrightness } from '@/device/brightness';

const FULL = 1;

// The screen is one for the whole app. Changes take turns, or a quick return would save full
// brightness as the level to go back to.
const changing = new Mutex();
let usualLevel = null;

async function apply(raised) {
  if (raised) {
    usualLevel ??= await readBrightness();
    await setBrightness(FULL);
  } else if (usualLevel !== null) {
    await setBrightness(usualLevel);
    usualLevel = null;
  }
}

function setRaised(raised) {
  // A barcode at the usual brightness is still worth showing.
  changing.runExclusive(() => apply(raised)).catch(() => {});
}

/** Holds the screen at full brightness while this screen is in front and the app is active. */
export function useFullBrightness() {
  useFocusEffect(
    useCallback(() => {
      setRaised(true);
      const appState = AppState.addEventListener('change', state =>
        setRaised(state === 'active'),
      );
      return () => {
        appState.remove();
        setRaised(false);
      };
    }, []),
  );
}
