import { useState } from 'react';
import { findNavigationApps, openLink } from '@/device/navigationApps';
import { useOrigin } from './useOrigin';
import { useSettings } from './useSettings';

/**
 * Sends a trip, `{ stops?, destination }`, to the driver's navigation app.
 * Render `<NavigationAppChooser {...chooser} />`: it asks when no remembered app can take the trip.
 */
export function useNavigationHandOff() {
  const { navigationApp, change } = useSettings();
  const { origin, source } = useOrigin();
  const [question, setQuestion] = useState(null);

  async function open(app, asked) {
    try {
      await openLink(app.url);
      change({ navigationApp: app.id });
      setQuestion(null);
    } catch {
      setQuestion({ ...asked, failedApp: app.id });
    }
  }

  async function navigateTo(trip) {
    // A picked region is not where the car is; the other app then finds that out itself.
    const start = source === 'gps' ? origin : null;
    const asked = {
      trip,
      apps: await findNavigationApps({ ...trip, origin: start }),
    };
    const remembered = asked.apps.find(
      ({ id, installed }) => installed && id === navigationApp,
    );
    if (remembered) await open(remembered, asked);
    else setQuestion(asked);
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
