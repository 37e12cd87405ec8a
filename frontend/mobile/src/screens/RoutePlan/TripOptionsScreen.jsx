import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { UsualSpeedChoice } from '@/components/common/UsualSpeedChoice';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { DateTimeField } from '@/device/DateTimeField';
import { useNow } from '@/hooks/useNow';
import { usePlanDraft } from '@/hooks/usePlanDraft';
import { useVehicles } from '@/hooks/useVehicles';
import {
  departureOf,
  seasonalRangePct,
} from '@/services/planning/requestRules';
import { formatPct } from '@/services/planning/wording';
import { formatWon } from '@/utils/format';
import { FigureChoice } from './FigureChoice';
import { styles } from './styles';

const ARRIVE_PCTS = [null, 20, 30, 40, 50, 70];
const RESERVE_PCTS = [5, 10, 15, 20];
const RANGE_PCTS = [null, 60, 70, 80, 90, 100, 110];
const HOME_WON_PER_KWH = [null, 100, 150, 200, 250, 300];

function Departure({ draft, now, onChange }) {
  const { t } = useTranslation();
  const { departAt } = draft;
  const isLater = departAt !== null;
  const nextHour = dayjs(now).add(1, 'hour').startOf('hour').valueOf();
  const hasPassed = isLater && !departureOf(draft, now);
  return (
    <View style={styles.group}>
      <ChoiceChips
        label={t('plan.options.departure')}
        options={[
          { value: false, label: t('plan.options.now') },
          { value: true, label: t('plan.options.later') },
        ]}
        value={isLater}
        onChange={later => onChange(later ? (departAt ?? nextHour) : null)}
      />
      {isLater && (
        <DateTimeField
          label={t('plan.options.departureTime')}
          value={departAt}
          earliest={now}
          onChange={onChange}
        />
      )}
      <Caption variant="bodySmall">
        {t(`plan.options.hints.${hasPassed ? 'passed' : 'departure'}`)}
      </Caption>
    </View>
  );
}

/** When the trip leaves, and the margins that it is planned with. */
export function TripOptionsScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const { active: vehicle } = useVehicles();
  const { draft, change, preferences, setPreferences } = usePlanDraft();
  const { rangePctByVehicle } = draft;
  const footer = (
    <ActionButton onPress={navigation.goBack}>{t('common.done')}</ActionButton>
  );
  return (
    <ScreenFrame footer={footer}>
      <Departure
        draft={draft}
        now={now}
        onChange={departAt => change({ departAt })}
      />
      <UsualSpeedChoice />
      <FigureChoice
        name="range"
        figures={RANGE_PCTS}
        unset={t('plan.options.automatic', {
          share: formatPct(seasonalRangePct(vehicle, draft, now)),
        })}
        value={rangePctByVehicle[vehicle.id] ?? null}
        onChange={pct =>
          change({
            rangePctByVehicle: { ...rangePctByVehicle, [vehicle.id]: pct },
          })
        }
      />
      <FigureChoice
        name="arrive"
        figures={ARRIVE_PCTS}
        unset={t('plan.options.theReserve')}
        value={draft.arrivePct}
        onChange={arrivePct => change({ arrivePct })}
      />
      <FigureChoice
        name="reserve"
        figures={RESERVE_PCTS}
        value={preferences.reservePct}
        onChange={reservePct => setPreferences({ reservePct })}
      />
      {vehicle.powertrain === 'PHEV' && (
        <FigureChoice
          name="home"
          figures={HOME_WON_PER_KWH}
          unset={t('plan.options.notSet')}
          format={formatWon}
          value={preferences.homeWonPerKWh}
          onChange={homeWonPerKWh => setPreferences({ homeWonPerKWh })}
        />
      )}
    </ScreenFrame>
  );
}
