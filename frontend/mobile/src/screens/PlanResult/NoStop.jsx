import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NearestRow } from '@/components/cards/NearestRow';
import { Caption } from '@/components/common/Caption';
import { StateMessage } from '@/components/common/StateMessage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Section } from './Section';
import { styles } from './styles';

const ROAD_REASONS = ['noRoad', 'originOffRoad', 'destinationOffRoad'];

const NEXT_STEPS = {
  connector: 'editVehicle',
  allBusy: 'retry',
  stale: 'retry',
  filters: 'clearLimits',
  maxAddedMin: 'clearLimits',
};

/** A plan with no option: why, what to do next, and the nearest stations whatever the route. */
export function NoStop({ planning: { plan, request, retry, clearLimits } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reason, nearest = [] } = plan;
  const hasNoRoad = ROAD_REASONS.includes(reason);
  const step = NEXT_STEPS[reason] ?? 'editTrip';
  const actions = {
    retry,
    clearLimits,
    editTrip: navigation.goBack,
    editVehicle: () =>
      navigation.replace('VehicleForm', { vehicleId: request.vehicle.id }),
  };
  const advice = t(`noStop.advice.${reason}`);
  return (
    <ScreenFrame padded={false}>
      <StateMessage
        icon={hasNoRoad ? 'map-marker-off-outline' : 'gauge-empty'}
        title={t(hasNoRoad ? `noStop.reasons.${reason}` : 'noStop.title')}
        text={hasNoRoad ? advice : `${t(`noStop.reasons.${reason}`)} ${advice}`}
        action={{ label: t(`noStop.steps.${step}`), onPress: actions[step] }}
      />
      {!hasNoRoad && nearest.length > 0 && (
        <Section title={t('noStop.nearest')}>
          <Caption>{t('noStop.nearestText')}</Caption>
          <View style={styles.bleed}>
            {nearest.map(station => (
              <NearestRow key={station.id} station={station} />
            ))}
          </View>
        </Section>
      )}
    </ScreenFrame>
  );
}
