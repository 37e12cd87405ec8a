import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Text } from 'react-native-paper';
import { levelsSchema } from '#rules';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { SwitchRow } from '@/components/common/SwitchRow';
import { VehicleSwitcher } from '@/components/common/VehicleSwitcher';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useOffline } from '@/hooks/useOffline';
import { useOrigin } from '@/hooks/useOrigin';
import { usePlanTrip } from '@/hooks/usePlan';
import { usePlanDraft } from '@/hooks/usePlanDraft';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSettings } from '@/hooks/useSettings';
import { planRequest, stopKindsOf } from '@/services/planning/rules';
import { LevelFields } from './LevelFields';
import { RecentChips } from './RecentChips';
import { StopPreferences } from './StopPreferences';
import { styles } from './styles';
import { TripEnds } from './TripEnds';

const withBatterySchema = levelsSchema.shape({ battery: levelsSchema });

export function TripForm({ vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const { card } = useSettings();
  const { draft, recents, targets, change } = usePlanDraft();
  const planTrip = usePlanTrip();
  const { origin: here, source, regionName, locating, refresh } = useOrigin();
  const [ownBattery, setOwnBattery] = useState(false);
  const [wasSubmitted, setSubmitted] = useState(false);
  const form = useSchemaForm(ownBattery ? withBatterySchema : levelsSchema, {
    levelPct: '',
    targetPct: targets.targetPct,
    battery: { levelPct: '', targetPct: targets.batteryTargetPct },
  });
  useFocusEffect(
    useCallback(() => {
      refresh();
    }, [refresh]),
  );

  const hereName = source === 'gps' ? t('plan.here') : regionName;
  const origin = draft.origin ?? (here && { ...here, name: hereName });
  const kinds = stopKindsOf(vehicle);

  function chooseRecent(destination) {
    change({ destination });
    if (!form.getValues('levelPct')) form.setFocus('levelPct');
  }

  const planWithLevels = form.handleSubmit(({ battery, ...pair }) => {
    if (offline || !origin || !draft.destination) return;
    Keyboard.dismiss();
    const levels = ownBattery ? { ...pair, battery } : pair;
    planTrip(planRequest({ vehicle, origin, draft, levels, card }));
    navigation.navigate('PlanResult');
  });
  function submit() {
    setSubmitted(true);
    return planWithLevels();
  }

  const footer = (
    <>
      {offline && <Caption style={styles.centred}>{t('plan.offline')}</Caption>}
      <ActionButton disabled={offline} onPress={submit}>
        {t('plan.submit')}
      </ActionButton>
    </>
  );
  const levelProps = { form, vehicle, onSubmit: submit };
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
          locating={locating}
          showMissing={wasSubmitted}
          onEdit={end => navigation.navigate('PlacePicker', { end })}
        />
        <RecentChips
          places={recents}
          chosen={draft.destination}
          onChoose={chooseRecent}
        />
      </View>
      <LevelFields {...levelProps} kinds={ownBattery ? ['fuel'] : kinds} />
      {kinds.length > 1 && (
        <SwitchRow
          label={t('plan.ownBattery')}
          value={ownBattery}
          onChange={setOwnBattery}
        />
      )}
      {ownBattery && (
        <LevelFields {...levelProps} kinds={['charge']} group="battery" />
      )}
      <StopPreferences vehicle={vehicle} />
    </ScreenFrame>
  );
}
