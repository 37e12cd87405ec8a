import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/hooks/useToast';

/** Switches to a replacement and hands off. `awaitedId` is its station while the rest is being planned. */
export function useSwitching(watching, guideThrough) {
  const { t } = useTranslation();
  const toast = useToast();
  const [awaitedId, setAwaitedId] = useState(null);

  async function switchTo(choice) {
    setAwaitedId(choice.stopStationId);
    const itinerary = await watching.switchStop(choice);
    setAwaitedId(null);
    if (itinerary) await guideThrough(itinerary);
    else toast(t('watch.gone', { name: choice.stop.name }));
  }
  const skipStop = direct => guideThrough(watching.switchItinerary(direct));
  return { awaitedId, switchTo, skipStop };
}
