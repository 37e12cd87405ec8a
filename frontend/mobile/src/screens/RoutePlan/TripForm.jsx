import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { VehicleSwitcher } from '@/components/common/VehicleSwitcher';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import { useOrigin } from '@/hooks/useOrigin';
import { usePlanTrip } from '@/hooks/usePlan';
import { usePlanDraft } from '@/hooks/usePlanDraft';
import { useSettings } from '@/hooks/useSettings';
import { hasTarget, planRequest } from '@/services/planning/requestRules';
import { isSamePlace, reversed } from '@/services/planning/routeRules';
import { describePoint } from '@/services/planning/wording';
import { LastTrip } from './LastTrip';
import { PlaceChips } from './PlaceChips';
import { StopPreferences } from './StopPreferences';
import { styles } from './styles';
import { TripLevels } from './TripLevels';
import { TripPlaces } from './TripPlaces';
import { useLevelsForm } from './useLevelsForm';

export function TripForm({ vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const { card } = useSettings();
  const now = useNow();
  const { draft, lastTrip, targets, preferences, change } = usePlanDraft();
  const { onlyNeeded } = preferences;
  const planTrip = usePlanTrip();
  const {
    origin: position,
    source,
    regionName,
    locating,
    refresh,
  } = useOrigin();
  const [wasSubmitted, setSubmitted] = useState(false);
  const [isDragging, setDragging] = useState(false);
  const { form, asked } = useLevelsForm({ vehicle, targets, onlyNeeded });
  useFocusEffect(
    useCallback(() => {
      refresh();
    }, [refresh]),
  );

  const isLocated = source === 'gps';
  const here = position && {
    ...position,
    name: isLocated ? t('plan.here') : regionName,
  };
  const hasLevel = form.getValues('levelPct') !== '';

  function chooseDestination(destination) {
    change({ destination });
    if (!hasLevel) form.setFocus('levelPct');
  }

  // As a destination, the current location is a fixed point, and stays behind when the driver moves.
  function reverse() {
    const fixed = isLocated ? { ...here, name: describePoint(t, here) } : here;
    const route = reversed({ ...draft, origin: draft.origin ?? fixed });
    change({
      ...route,
      ...(isSamePlace(route.origin, here) && { origin: null }),
    });
  }

  function submit({ origin, via, destination, returns }, resultParams) {
    setSubmitted(true);
    const route = { origin, via, destination, returns };
    return form.handleSubmit(levels => {
      if (offline || !(origin ?? here) || !destination) return;
      Keyboard.dismiss();
      const trip = {
        vehicle,
        levels,
        card,
        preferences,
        draft: { ...draft, ...route, origin: origin ?? here },
        returnName: !origin && isLocated ? t('plan.startPoint') : undefined,
      };
      planTrip(planRequest(trip, Date.now()), route);
      // Next time, these targets are only remembered.
      form.setValue('isTargetTyped', false);
      form.setValue('battery.isTargetTyped', false);
      navigation.navigate('PlanResult', resultParams);
    })();
  }

  function planAgain() {
    const { route, levelPct, batteryPct } = lastTrip;
    change(route);
    if (!hasLevel) {
      form.setValue('levelPct', levelPct);
      form.setValue('ownBattery', batteryPct !== undefined);
      form.setValue('battery.levelPct', batteryPct ?? '');
    }
    return submit(route, { isLevelOld: !hasLevel });
  }

  const footer = (
    <>
      {offline && <Caption style={styles.centred}>{t('plan.offline')}</Caption>}
      <ActionButton disabled={offline} onPress={() => submit(draft)}>
        {t(hasTarget(asked) ? 'plan.submit' : 'plan.submitOnlyNeeded')}
      </ActionButton>
    </>
  );
  const isUntouched = !draft.destination && draft.via.length === 0;
  return (
    <ScreenFrame topInset footer={footer} scrollEnabled={!isDragging}>
      <View style={styles.heading}>
        <Text variant="titleLarge" role="heading" style={styles.title}>
          {t('plan.title')}
        </Text>
        <VehicleSwitcher />
      </View>
      <View style={styles.group}>
        <TripPlaces
          vehicle={vehicle}
          origin={draft.origin ?? here}
          locating={locating && !draft.origin}
          showMissing={wasSubmitted}
          onReverse={reverse}
          onDragChange={setDragging}
        />
        <PlaceChips onChoose={chooseDestination} />
        {isUntouched && !offline && lastTrip?.vehicleId === vehicle.id && (
          <LastTrip trip={lastTrip} isTyped={hasLevel} onPress={planAgain} />
        )}
      </View>
      <TripLevels
        vehicle={vehicle}
        form={form}
        asked={asked}
        now={now}
        onSubmit={() => submit(draft)}
      />
      <StopPreferences vehicle={vehicle} now={now} />
    </ScreenFrame>
  );
}
