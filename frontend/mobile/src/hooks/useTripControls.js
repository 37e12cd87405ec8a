import { useState } from 'react';
import { useStore } from 'react-redux';
import { useNavigationHandOff } from './useNavigationHandOff';
import { useNow } from './useNow';
import { useWatch } from './useWatch';
import { handOffOf } from '@/services/guidance/handOffRules';
import { selectTrip } from '@/store/slices/watchSlice';

/**
 * `useWatch`, with each change of route followed by a hand-off. `isRerouting` is true while the rest is being
 * planned for one. Render `<NavigationAppChooser {...chooser} />`.
 */
export function useTripControls() {
  const watching = useWatch();
  const now = useNow();
  const { getState } = useStore();
  const { navigateTo, chooser } = useNavigationHandOff();
  const [isRerouting, setRerouting] = useState(false);

  function handOff() {
    const trip = selectTrip(getState());
    const isStillOn = () => selectTrip(getState())?.since === trip.since;
    return trip && navigateTo(handOffOf(trip), isStillOn);
  }
  const thenHandOff = reroute => async choice => {
    setRerouting(true);
    const setsOff = await reroute(choice).finally(() => setRerouting(false));
    if (setsOff) await handOff();
  };
  return {
    ...watching,
    now,
    chooser,
    isRerouting,
    handOff,
    switchToChoice: thenHandOff(watching.switchToChoice),
    switchToNearest: thenHandOff(watching.switchToNearest),
    turnBack: thenHandOff(watching.turnBack),
    skipStop: thenHandOff(watching.skipStop),
    continueTrip(onward) {
      watching.continueTrip(onward);
      return handOff();
    },
  };
}
