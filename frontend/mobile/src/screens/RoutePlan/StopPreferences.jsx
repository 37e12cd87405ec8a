import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { plugsIn } from '#rules';
import { LinkRow } from '@/components/common/LinkRow';
import { PreferenceControl } from '@/components/common/PreferenceControl';
import { SpeedControl } from '@/components/common/SpeedControl';
import { useCardName } from '@/hooks/useCardName';
import { usePlanDraft } from '@/hooks/usePlanDraft';
import {
  describeLimits,
  describeTripOptions,
} from '@/services/planning/wording';
import {
  departureOf,
  filtersFor,
  speedFor,
} from '@/services/planning/requestRules';
import { styles } from './styles';

function CardRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardName = useCardName();
  return (
    <LinkRow
      icon="credit-card-outline"
      title={t('plan.card')}
      description={cardName}
      onPress={() => navigation.navigate('ChargingCard')}
    />
  );
}

/** What the plan aims at, when it leaves, which stops count and at what rate. */
export function StopPreferences({ vehicle, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, change, preferences, setPreferences } = usePlanDraft();
  const { speed, limits } = draft;
  return (
    <>
      <PreferenceControl
        value={preferences.prefer}
        onChange={prefer => setPreferences({ prefer })}
      />
      <SpeedControl
        vehicle={vehicle}
        value={speedFor(vehicle, speed)}
        onChange={chosen => change({ speed: chosen })}
      />
      <View style={styles.bleed}>
        <Divider />
        <LinkRow
          icon="clock-outline"
          title={t('plan.options.title')}
          description={describeTripOptions(t, {
            departAt: departureOf(draft, now),
            arrivePct: draft.arrivePct,
            reservePct: preferences.reservePct,
            cruiseKmh: preferences.cruiseKmh,
          })}
          onPress={() => navigation.navigate('TripOptions')}
        />
        {plugsIn(vehicle) && <CardRow />}
        <LinkRow
          icon="tune-variant"
          title={t('plan.limits.title')}
          description={
            describeLimits(
              t,
              filtersFor(vehicle, limits),
              limits.maxAddedMin,
            ) || t('plan.limits.none')
          }
          onPress={() => navigation.navigate('PlanLimits')}
        />
      </View>
    </>
  );
}
