import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationAppChooser } from '@/components/common/NavigationAppChooser';
import { StateMessage } from '@/components/common/StateMessage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useNavigationHandOff } from '@/hooks/useNavigationHandOff';
import { useWatch } from '@/hooks/useWatch';
import {
  handOffOf,
  isOnTrip,
  isRunning,
  itineraryLeft,
} from '@/services/guidance/rules';
import { PausedTrip } from './PausedTrip';
import { RunningWatch } from './RunningWatch';

const ICONS = {
  arrived: 'map-marker-check-outline',
  noStop: 'flag-checkered',
  replaced: 'gas-station',
};

// These end the watch with the drive still ahead.
const HANDED_OFF = ['noStop', 'replaced'];

function NoWatch({ watch, onPlan, onNavigate }) {
  const { t } = useTranslation();
  const reason = watch?.endedBy ?? 'none';
  return (
    <ScreenFrame>
      <StateMessage
        icon={ICONS[reason] ?? 'ev-station'}
        title={t(`watch.ended.${reason}.title`)}
        text={t(`watch.ended.${reason}.text`, { name: watch?.stop.name })}
        action={
          onNavigate && HANDED_OFF.includes(reason)
            ? { label: t('watch.navigate'), onPress: onNavigate }
            : { label: t('watch.plan'), onPress: onPlan }
        }
      />
    </ScreenFrame>
  );
}

/** With the parameter `handsOff`, it opens the navigation app as it appears. */
export function GuidanceWatchScreen({ navigation, route: { params } }) {
  const watching = useWatch();
  const { navigateTo, chooser } = useNavigationHandOff();
  const { current } = watching;
  const [lastHandOff, setLastHandOff] = useState(null);
  const handOff = itinerary =>
    handOffOf(itinerary, current.request.destination);
  function guideThrough(itinerary) {
    setLastHandOff(handOff(itinerary));
    return navigateTo(handOff(itinerary));
  }

  const handOffOnce = useEffectEvent(() => {
    navigation.setParams({ handsOff: false });
    navigateTo(handOff(itineraryLeft(current)));
  });
  const handsOff = params?.handsOff;
  useEffect(() => {
    if (handsOff) handOffOnce();
  }, [handsOff]);

  const Trip = isRunning(current) ? RunningWatch : PausedTrip;
  return (
    <>
      {isOnTrip(current) ? (
        // A new stop starts at the top of the screen.
        <Trip
          key={current.startedAt}
          watching={watching}
          guideThrough={guideThrough}
        />
      ) : (
        <NoWatch
          watch={current}
          onNavigate={lastHandOff && (() => navigateTo(lastHandOff))}
          onPlan={() => navigation.popTo('Tabs', { screen: 'RoutePlan' })}
        />
      )}
      <NavigationAppChooser {...chooser} />
    </>
  );
}
