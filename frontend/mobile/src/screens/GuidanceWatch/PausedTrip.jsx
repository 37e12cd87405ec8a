import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { Notice } from '@/components/common/Notice';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import {
  forecastAtHalt,
  forecastAtRefill,
} from '@/services/guidance/forecastRules';
import { legsToStay } from '@/services/guidance/legRules';
import { eachStore } from '@/services/guidance/levelRules';
import { chargersNow, statusOf } from '@/services/guidance/statusRules';
import { wantsOffers, withPlan } from '@/services/guidance/tripRules';
import { describeLevels } from '@/services/guidance/wording';
import { LevelFields, useLevelsForm } from './LevelFields';
import { LevelsLeft } from './LevelsLeft';
import { Offers } from './Offers';
import { styles } from './styles';
import { TripActions } from './TripActions';
import { TripAhead } from './TripAhead';
import { TripStatus } from './TripStatus';

// A notice is scrolled to with this much above it, which keeps the level field in view.
const FIELD_DP = 88;

/** Only a car that is being filled has levels to leave with. Otherwise the driver alone knows them. */
function suggestedLevels(trip, status) {
  const leaving = status === 'filling' && forecastAtHalt(trip).leaving;
  return eachStore(trip.terms.vehicle, kind =>
    leaving ? Math.round(leaving[kind]) : '',
  );
}

/** The form of the levels to go on with. It follows the suggestion until the driver types. */
function useLeavingForm(suggested) {
  const form = useLevelsForm(suggested);
  const { isDirty } = form.formState;
  const suggest = useEffectEvent(() => isDirty || form.reset(suggested));
  const { fuel, charge } = suggested;
  useEffect(() => {
    suggest();
  }, [fuel, charge]);
  return form;
}

/** Why Continue has not left yet. A stop that is busy now may be free on arrival, so the earlier plan stays on offer. */
function OnwardNotice({
  found: { outcome, onward, departure, isShort, plan },
  controls,
}) {
  const { t } = useTranslation();
  const { goal } =
    outcome === 'short' ? forecastAtRefill(onward) : forecastAtHalt(onward);
  const text = t(`watch.onward.${outcome}`, {
    level: describeLevels(t, departure.levels),
    name: goal.place.name,
  });
  const keepsBusyStop = !isShort && ['stopLost', 'none'].includes(outcome);
  return (
    <View aria-live="polite">
      <Notice icon="alert-outline" text={text} />
      {!(isShort && plan) && (
        <ActionButton
          mode="text"
          onPress={() => controls.continueTrip({ departure, keepsBusyStop })}
        >
          {t(isShort ? 'watch.onward.anyway' : 'watch.onward.keep')}
        </ActionButton>
      )}
    </View>
  );
}

/** The ways on for a driver who went ahead without the app. */
function Shortcuts({ controls }) {
  const { t } = useTranslation();
  const { trip } = controls.watch;
  const last = legsToStay(trip).length - 1;
  const { place } = trip.legs[last].goal;
  const isUnwatched = trip.phase === 'unwatched';
  return (
    <View style={styles.links}>
      {isUnwatched && (
        <ActionButton
          mode="text"
          icon="navigation-variant-outline"
          onPress={controls.handOff}
        >
          {t('watch.navigate')}
        </ActionButton>
      )}
      {(isUnwatched || last > 0) && (
        <ActionButton
          mode="text"
          icon="map-marker-check-outline"
          onPress={() => controls.confirmArrival(last)}
        >
          {t('watch.alreadyAt', { name: place.name })}
        </ActionButton>
      )}
    </View>
  );
}

/** A trip that stands at a stop or a stay, or that nobody is watching, and the way on. */
export function PausedTrip({ controls }) {
  const { t } = useTranslation();
  const { watch, now } = controls;
  const { trip } = watch;
  const status = statusOf(watch, now);
  const isWaiting = ['waiting', 'lastSeenFull'].includes(status);
  const { control, handleSubmit, formState } = useLeavingForm(
    suggestedLevels(trip, status),
  );
  // What the last Continue found, where that was not the way shown on screen.
  const [found, setFound] = useState(null);
  const scroller = useRef(null);

  const submit = handleSubmit(async levels => {
    setFound(null);
    const next = await controls.considerGoingOn(levels);
    if (next?.outcome !== 'asPlanned') return setFound(next);
    const { departure, plan } = next;
    return controls.continueTrip({ departure, plan });
  });
  const main = found?.plan
    ? {
        label: t('watch.onward.accept'),
        onPress: () =>
          controls.continueTrip({
            departure: found.departure,
            plan: found.plan,
          }),
      }
    : { label: t('watch.continue'), onPress: submit };
  const footer = (
    <TripActions
      onStop={controls.stop}
      mode={isWaiting ? 'outlined' : 'contained'}
      isBusy={formState.isSubmitting}
      {...main}
    />
  );
  const offers = wantsOffers(trip) && <Offers controls={controls} />;
  const proposed = found?.plan
    ? withPlan(found.onward, found.plan)
    : found?.onward;
  return (
    <ScreenFrame footer={footer} scrollRef={scroller}>
      <TripStatus controls={controls} />
      {trip.phase === 'arrived' && <LevelsLeft controls={controls} />}
      {isWaiting && offers}
      <View style={styles.group}>
        <SectionTitle>{t('watch.restOfTrip')}</SectionTitle>
        <LevelFields
          levels={trip.levels}
          moment={trip.phase === 'arrived' ? 'leaving' : 'now'}
          control={control}
          editable={!formState.isSubmitting}
          onChangeText={() => setFound(null)}
          onSubmitEditing={submit}
        />
      </View>
      {found && (
        <View
          onLayout={({ nativeEvent }) =>
            scroller.current?.scrollTo({ y: nativeEvent.layout.y - FIELD_DP })
          }
        >
          <OnwardNotice found={found} controls={controls} />
        </View>
      )}
      <TripAhead trip={proposed ?? trip} />
      {status === 'filling' && chargersNow(watch, now) === 'full' && (
        <Caption>{t('watch.filledSince')}</Caption>
      )}
      {!isWaiting && offers}
      <Shortcuts controls={controls} />
    </ScreenFrame>
  );
}
