import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { plugsIn } from '#rules';
import { LinkRow } from '@/components/common/LinkRow';
import { SpeedControl } from '@/components/common/SpeedControl';
import { useCardName } from '@/hooks/useCardName';
import { usePlanDraft } from '@/hooks/usePlanDraft';
import { describeLimits } from '@/services/planning/wording';
import { filtersFor, speedFor } from '@/services/planning/rules';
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

/** Which stops count, and at what rate: charging speed, card, filters and the limit on added time. */
export function StopPreferences({ vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, change } = usePlanDraft();
  const { speed, limits } = draft;
  return (
    <>
      <SpeedControl
        vehicle={vehicle}
        value={speedFor(vehicle, speed)}
        onChange={chosen => change({ speed: chosen })}
      />
      <View style={styles.bleed}>
        <Divider />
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
