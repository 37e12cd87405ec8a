import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { stopKindsOf } from '#rules';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { RangeBadge } from '@/components/common/RangeBadge';
import { SwitchRow } from '@/components/common/SwitchRow';
import { VehicleSwitcher } from '@/components/common/VehicleSwitcher';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import { useOrigin } from '@/hooks/useOrigin';
import { usePlanTrip } from '@/hooks/usePlan';
import { usePlanDraft } from '@/hooks/usePlanDraft';
import { useSettings } from '@/hooks/useSettings';
import {
  departureOf,
  planRequest,
  tripRangePct,
} from '@/services/planning/rules';
import { LevelFields } from './LevelFields';
import { RecentChips } from './RecentChips';
import { StopPreferences } from './StopPreferences';
import { styles } from './styles';
import { TripEnds } from './TripEnds';
import { useLevelsForm } from './useLevelsForm';

export function TripForm({ vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const { card } = useSettings();
  const now = useNow();
  const { draft, recents, targets, preferences, change, setPreferences } =
    usePlanDraft();
  const { onlyNeeded } = preferences;
  const planTrip = usePlanTrip();
  const { origin: here, source, regionName, locating, refresh } = useOrigin();
  const [ownBattery, setOwnBattery] = useState(false);
  const [wasSubmitted, setSubmitted] = useState(false);
  const plansOnceSwitched = useRef(false);
  const form = useLevelsForm({ vehicle, targets, onlyNeeded, ownBattery });
  useFocusEffect(
    useCallback(() => {
      refresh();
    }, [refresh]),
  );

  const hereName = source === 'gps' ? t('plan.here') : regionName;
  const origin = draft.origin ?? (here && { ...here, name: hereName });
  const kinds = stopKindsOf(vehicle);
  const rangePct = tripRangePct(vehicle, draft, now);

  function chooseRecent(destination) {
    change({ destination });
    if (!form.getValues('levelPct')) form.setFocus('levelPct');
  }

  function plan(levels) {
    if (offline || !origin || !draft.destination) return;
    Keyboard.dismiss();
    const trip = { vehicle, origin, levels, card, draft, preferences };
    planTrip(planRequest(trip, Date.now()));
    navigation.navigate('PlanResult');
  }
  function submit() {
    setSubmitted(true);
    return form.handleSubmit(plan)();
  }
  function setOnlyNeeded(on) {
    setPreferences({ onlyNeeded: on });
    form.clearErrors(['targetPct', 'battery.targetPct']);
  }
  function submitWithoutTarget() {
    setOnlyNeeded(true);
    plansOnceSwitched.current = true;
  }
  // The form checks by the mode of its last render, so the offer submits after the next one.
  useEffect(() => {
    if (!plansOnceSwitched.current || !onlyNeeded) return;
    plansOnceSwitched.current = false;
    submit();
  });

  const footer = (
    <>
      {offline && <Caption style={styles.centred}>{t('plan.offline')}</Caption>}
      <ActionButton disabled={offline} onPress={submit}>
        {t(onlyNeeded ? 'plan.submitOnlyNeeded' : 'plan.submit')}
      </ActionButton>
    </>
  );
  const rangeBadge = rangePct !== 100 && (
    <TouchableRipple
      role="button"
      style={styles.badgeTarget}
      onPress={() => navigation.navigate('TripOptions')}
    >
      <RangeBadge
        vehicle={vehicle}
        rangePct={rangePct}
        time={departureOf(draft, now) ?? now}
      />
    </TouchableRipple>
  );
  const levelProps = {
    form,
    vehicle,
    rangePct,
    hasTarget: !onlyNeeded,
    onSubmit: submit,
    onDropTarget: submitWithoutTarget,
  };
  return (
    <ScreenFrame topInset footer={footer}>
      <View style={styles.heading}>
        <Text variant="titleLarge" role="heading" style={styles.title}>
          {t('plan.title')}
        </Text>
        <VehicleSwitcher />
      </View>
      <View style={styles.group}>
        <TripEnds
          origin={origin}
          destination={draft.destination}
          locating={locating && !draft.origin}
          showMissing={wasSubmitted}
          onEdit={end => navigation.navigate('PlacePicker', { end })}
        />
        <RecentChips
          places={recents}
          chosen={draft.destination}
          onChoose={chooseRecent}
        />
      </View>
      {ownBattery ? (
        <>
          <LevelFields {...levelProps} kinds={['fuel']} />
          <LevelFields
            {...levelProps}
            kinds={['charge']}
            group="battery"
            aside={rangeBadge}
          />
        </>
      ) : (
        <LevelFields {...levelProps} kinds={kinds} aside={rangeBadge} />
      )}
      <View style={styles.switches}>
        <SwitchRow
          label={t('plan.onlyNeeded')}
          value={onlyNeeded}
          onChange={setOnlyNeeded}
        />
        {kinds.length > 1 && (
          <SwitchRow
            label={t('plan.ownBattery')}
            value={ownBattery}
            onChange={setOwnBattery}
          />
        )}
      </View>
      <StopPreferences vehicle={vehicle} now={now} />
    </ScreenFrame>
  );
}
