import { useEffect, useEffectEvent } from 'react';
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

function NoWatch({ watch, onPlan }) {
  const { t } = useTranslation();
  const reason = watch?.endedBy ?? 'none';
  return (
    <ScreenFrame>
      <StateMessage
        icon={ICONS[reason] ?? 'ev-station'}
        title={t(`watch.ended.${reason}.title`)}
        text={t(`watch.ended.${reason}.text`, { name: watch?.stop.name })}
        action={{ label: t('watch.plan'), onPress: onPlan }}
      />
    </ScreenFrame>
  );
}

/** With the parameter `handsOff`, it opens the navigation app as it appears. */
export function GuidanceWatchScreen({ navigation, route: { params } }) {
  const watching = useWatch();
  const { navigateTo, chooser } = useNavigationHandOff();
  const { current } = watching;
  const guideThrough = itinerary =>
    navigateTo(handOffOf(itinerary, current.request.destination));

  const handOffOnce = useEffectEvent(() => {
    navigation.setParams({ handsOff: false });
    guideThrough(itineraryLeft(current));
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
          onPlan={() => navigation.popTo('Tabs', { screen: 'RoutePlan' })}
        />
      )}
      <NavigationAppChooser {...chooser} />
    </>
  );
}
