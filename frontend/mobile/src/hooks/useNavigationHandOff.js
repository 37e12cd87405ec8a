import { useState } from 'react';
import { useStore } from 'react-redux';
import { findNavigationApps, openLink } from '@/device/navigationApps';
import { saveState } from '@/store/persistence';
import { selectTrip } from '@/store/slices/watchSlice';
import { useSettings } from './useSettings';

/**
 * Sends a trip, `{ stops?, destination, isTollFree? }`, to the driver's navigation app.
 * Render `<NavigationAppChooser {...chooser} />`: it asks when no remembered app can take the trip.
 */
export function useNavigationHandOff() {
  const { navigationApp, change } = useSettings();
  const { dispatch, getState } = useStore();
  const [question, setQuestion] = useState(null);

  async function open(app, asked) {
    try {
      await openLink(app.url);
      change({ navigationApp: app.id });
      setQuestion(null);
    } catch {
      setQuestion({ ...asked, only: undefined, failedApp: app.id });
    }
  }

  /** `isWanted` is asked last of all, in case the driver has called the trip off meanwhile. */
  async function navigateTo(trip, isWanted = () => true) {
    // The system may close the app once another is in front. The store reports a failed write itself.
    await dispatch(saveState()).catch(() => {});
    // With no position, the other app finds the start itself.
    const start =
      selectTrip(getState())?.position ?? getState().location.position;
    const asked = {
      trip,
      apps: await findNavigationApps({ ...trip, origin: start }),
    };
    if (!isWanted()) return;
    const remembered = asked.apps.find(
      ({ id, installed }) => installed && id === navigationApp,
    );
    if (!remembered) setQuestion(asked);
    // For an estimated position, the driver chooses between it and the address. No link can ask for toll-free roads.
    else if (remembered.searchUrl || trip.isTollFree)
      setQuestion({ ...asked, only: remembered.id });
    else await open(remembered, asked);
  }

  function install(app) {
    setQuestion(null);
    openLink(app.storeUrl).catch(() => setQuestion(question));
  }

  return {
    navigateTo,
    chooser: {
      question,
      onChoose: app => open(app, question),
      onInstall: install,
      onDismiss: () => setQuestion(null),
    },
  };
}
