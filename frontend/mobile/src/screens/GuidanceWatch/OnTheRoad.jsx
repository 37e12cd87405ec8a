import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { Notice } from '@/components/common/Notice';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { forecastAtRefill } from '@/services/guidance/forecastRules';
import { handOffOf } from '@/services/guidance/handOffRules';
import { haltOf, isHalt, isStation } from '@/services/guidance/legRules';
import { areOffersCurrent } from '@/services/guidance/statusRules';
import {
  needsTracking,
  troubleOf,
  wantsOffers,
  WATCH_LIFETIME_MS,
} from '@/services/guidance/tripRules';
import { formatKm, formatTime } from '@/utils/format';
import { LevelsLeft } from './LevelsLeft';
import { Offers } from './Offers';
import { styles } from './styles';
import { TripActions } from './TripActions';
import { TripAhead } from './TripAhead';
import { TripStatus } from './TripStatus';
import { WatchMap } from './WatchMap';
import { WatchNotices } from './WatchNotices';

/** The best of the other stops, or with none on the route a usable one that is nearer than the stop. */
function switchingFor(t, controls) {
  const { watch, now } = controls;
  const { trip } = watch;
  if (!troubleOf(trip) || !trip.offers || !areOffersCurrent(watch, now))
    return null;
  const action = (km, onPress) => ({
    label: t('watch.switchToBest', { km: formatKm(km) }),
    onPress,
  });
  const [best] = trip.offers.choices;
  if (best) return action(best.toStopKm, () => controls.switchToChoice(best));
  const nearer = trip.offers.nearest.find(
    ({ state, roadKm }) =>
      state === 'usable' &&
      roadKm !== null &&
      roadKm < forecastAtRefill(trip).km,
  );
  return (
    nearer && action(nearer.roadKm, () => controls.switchToNearest(nearer))
  );
}

/** What the driver can do, the likeliest first. On a small screen the list of stops is below the fold, so its best is here too. */
function actionsFor(t, controls) {
  const { trip } = controls.watch;
  const trouble = troubleOf(trip);
  const { goal } = trip.legs[0];
  const switching = switchingFor(t, controls);
  const skipping = isStation(haltOf(trip)) && {
    label: t('watch.skipStop'),
    icon: 'debug-step-over',
    onPress: controls.skipStop,
  };
  const going = {
    label: t(trouble ? 'watch.goAnyway' : 'watch.navigate'),
    icon: 'navigation-variant-outline',
    onPress: controls.handOff,
  };
  const turning = {
    label: t('watch.turnBack'),
    icon: 'arrow-u-left-top',
    onPress: controls.turnBack,
  };
  const arriving = {
    label: isHalt(goal)
      ? t('watch.confirmArrival')
      : t('watch.confirmVia', { name: goal.place.name }),
    icon: 'map-marker-check-outline',
    onPress: () => controls.confirmArrival(0),
  };
  const actions =
    trouble === 'passed'
      ? [
          switching,
          skipping,
          turning,
          { ...arriving, label: t('watch.confirmVisit') },
        ]
      : [switching, going, arriving, skipping];
  return actions.filter(Boolean);
}

export function OnTheRoad({ controls }) {
  const { t } = useTranslation();
  const { watch, isRerouting } = controls;
  const { trip, fixQuality } = watch;
  const [{ label, onPress }, ...others] = actionsFor(t, controls);
  const footer = (
    <TripActions
      onStop={controls.stop}
      label={label}
      isBusy={isRerouting}
      onPress={onPress}
    />
  );
  return (
    <ScreenFrame footer={footer}>
      <TripStatus controls={controls} />
      <LevelsLeft controls={controls} />
      {wantsOffers(trip) && <Offers controls={controls} />}
      {!troubleOf(trip) && (
        <>
          {handOffOf(trip).isTollFree && (
            <Notice icon="cash-off" text={t('handOff.tollFree')} />
          )}
          {needsTracking(trip) && <WatchNotices fixQuality={fixQuality} />}
          <WatchMap trip={trip} />
          <TripAhead trip={trip} />
        </>
      )}
      <View style={styles.links}>
        {others.map(({ label: text, ...action }) => (
          <ActionButton
            key={text}
            mode="text"
            disabled={isRerouting}
            {...action}
          >
            {text}
          </ActionButton>
        ))}
      </View>
      {needsTracking(trip) && (
        <Caption variant="bodySmall">
          {t('watch.explained', {
            time: formatTime(trip.since + WATCH_LIFETIME_MS),
          })}
        </Caption>
      )}
    </ScreenFrame>
  );
}
