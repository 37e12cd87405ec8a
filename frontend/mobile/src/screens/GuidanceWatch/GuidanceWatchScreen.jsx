import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationAppChooser } from '@/components/common/NavigationAppChooser';
import { StateMessage } from '@/components/common/StateMessage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ActionButton } from '@/components/common/ActionButton';
import { useTripControls } from '@/hooks/useTripControls';
import { OnTheRoad } from './OnTheRoad';
import { PausedTrip } from './PausedTrip';

function NoTrip({ controls: { watch, undoStop }, onPlan }) {
  const { t } = useTranslation();
  const reason = watch.endedBy ?? 'none';
  return (
    <ScreenFrame
      footer={<ActionButton onPress={onPlan}>{t('watch.plan')}</ActionButton>}
    >
      <StateMessage
        icon={reason === 'arrived' ? 'flag-checkered' : 'map-marker-path'}
        title={t(`watch.ended.${reason}.title`)}
        text={t(`watch.ended.${reason}.text`)}
        action={watch.stopped && { label: t('watch.undo'), onPress: undoStop }}
      />
    </ScreenFrame>
  );
}

/** With the parameter `handsOff`, it opens the navigation app as it appears. */
export function GuidanceWatchScreen({ navigation, route: { params } }) {
  const controls = useTripControls();
  const { trip } = controls.watch;

  const handOffOnce = useEffectEvent(() => {
    navigation.setParams({ handsOff: false });
    controls.handOff();
  });
  const handsOff = params?.handsOff;
  useEffect(() => {
    if (handsOff) handOffOnce();
  }, [handsOff]);

  const Trip = trip?.phase === 'driving' ? OnTheRoad : PausedTrip;
  return (
    <>
      {trip ? (
        // A new leg starts at the top of the screen.
        <Trip key={trip.since} controls={controls} />
      ) : (
        <NoTrip
          controls={controls}
          onPlan={() => navigation.popTo('Tabs', { screen: 'RoutePlan' })}
        />
      )}
      <NavigationAppChooser {...controls.chooser} />
    </>
  );
}
