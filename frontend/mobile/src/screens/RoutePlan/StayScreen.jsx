import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { plugsIn } from '#rules';
import { ActionButton } from '@/components/common/ActionButton';
import { SwitchRow } from '@/components/common/SwitchRow';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { usePlanDraft } from '@/hooks/usePlanDraft';
import { useVehicles } from '@/hooks/useVehicles';
import {
  callChanged,
  callMoved,
  callsIn,
  minutesOfNights,
} from '@/services/planning/routeRules';
import { formatStay } from '@/services/planning/wording';
import { FigureChoice } from './FigureChoice';
import { styles } from './styles';

const STAYS_MIN = [
  ...[null, 30, 60, 120, 240, 480],
  ...[1, 2, 3, 4, 7].map(minutesOfNights),
];
const LEAVE_PCTS = [50, 60, 70, 80, 90, 100];
const USUAL_LEAVE_PCT = 80;

/** How long the driver stays at one place of the trip, and whether the car fills up there. */
export function StayScreen({
  navigation,
  route: {
    params: { index },
  },
}) {
  const { t } = useTranslation();
  const { active: vehicle } = useVehicles();
  const { draft, change } = usePlanDraft();
  const calls = callsIn(draft).filter(Boolean);
  const call = calls[index];
  const { name, stayMin, leavePct } = call;
  useLayoutEffect(() => {
    navigation.setOptions({ title: name });
  }, [navigation, name]);

  const set = patch => change(callChanged(draft, index, { ...call, ...patch }));
  function moveTo(place) {
    navigation.goBack();
    change(callMoved(draft, index, place));
  }
  const footer = (
    <ActionButton onPress={navigation.goBack}>{t('common.done')}</ActionButton>
  );
  return (
    <ScreenFrame footer={footer}>
      <FigureChoice
        name="stay"
        figures={STAYS_MIN}
        unset={t('plan.stay.none')}
        format={minutes => formatStay(t, minutes)}
        value={stayMin ?? null}
        onChange={minutes => set({ stayMin: minutes ?? undefined })}
      />
      <SwitchRow
        label={t(plugsIn(vehicle) ? 'plan.stay.charges' : 'plan.stay.fills')}
        value={leavePct}
        onChange={on => set({ leavePct: on ? USUAL_LEAVE_PCT : undefined })}
      />
      {leavePct && (
        <FigureChoice
          name="leave"
          figures={LEAVE_PCTS}
          value={leavePct}
          onChange={pct => set({ leavePct: pct })}
        />
      )}
      {calls.length > 1 && (
        <View style={styles.pair}>
          {[
            ['earlier', 'arrow-up', index - 1],
            ['later', 'arrow-down', index + 1],
          ].map(([way, icon, place]) => (
            <ActionButton
              key={way}
              mode="outlined"
              compact
              icon={icon}
              disabled={!calls[place]}
              style={styles.fill}
              onPress={() => moveTo(place)}
            >
              {t(`plan.stay.${way}`)}
            </ActionButton>
          ))}
        </View>
      )}
    </ScreenFrame>
  );
}
