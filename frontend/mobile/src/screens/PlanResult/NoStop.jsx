import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { stopKindsOf, straightKm } from '#rules';
import { NearestRow } from '@/components/cards/NearestRow';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { Notice } from '@/components/common/Notice';
import { StateMessage } from '@/components/common/StateMessage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { coverageNotice } from '@/services/planning/noticeWording';
import { hasTarget } from '@/services/planning/requestRules';
import { kmLeft, levelsFor } from '@/services/planning/rules';
import { Section } from './Section';
import { styles } from './styles';

const OFF_ROAD = { icon: 'map-marker-off-outline', isAboutRoads: true };

const REASONS = {
  range: { icon: 'gauge-empty' },
  connector: { icon: 'power-plug-off-outline', step: 'editVehicle' },
  allBusy: { icon: 'timer-sand', step: 'retry' },
  stale: { icon: 'update', step: 'retry' },
  closed: { icon: 'weather-night' },
  filters: { icon: 'filter-outline', step: 'clearLimits' },
  maxAddedMin: { icon: 'clock-outline', step: 'clearLimits' },
  noStations: { icon: 'map-search-outline' },
  noRoad: OFF_ROAD,
  originOffRoad: OFF_ROAD,
  destinationOffRoad: OFF_ROAD,
  viaOffRoad: OFF_ROAD,
};

/** Whether it is worth asking again with no target. The road is no shorter than the straight line. */
function mayNeedNoStop(request) {
  const { vehicle, origin, via = [], destination, rangePct } = request;
  const places = [origin, ...via, destination];
  const tripKm = places
    .slice(1)
    .reduce((sum, place, at) => sum + straightKm(places[at], place), 0);
  const km = stopKindsOf(vehicle).reduce(
    (sum, kind) =>
      sum + kmLeft(vehicle, kind, levelsFor(request, kind).levelPct, rangePct),
    0,
  );
  return hasTarget(request) && km > tripKm;
}

/** A list that filters have narrowed may lack the nearest station, so it is no proof of being stranded. */
function Nearest({ stations, isFiltered }) {
  const { t } = useTranslation();
  const isStranded =
    !isFiltered && stations.every(({ inReach }) => inReach === false);
  return (
    <Section title={t('noStop.nearest')}>
      {isStranded ? (
        <Notice icon="tow-truck" text={t('noStop.noneInReach')} />
      ) : (
        <Caption>
          {t(isFiltered ? 'noStop.nearestFiltered' : 'noStop.nearestText')}
        </Caption>
      )}
      <View style={styles.bleed}>
        {stations.map(station => (
          <NearestRow key={station.id} station={station} />
        ))}
      </View>
    </Section>
  );
}

/** A plan with no option: why, what to do next, and the nearest stations whatever the route. */
export function NoStop({ planning, caution }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plan, request, retry, clearLimits, dropTarget } = planning;
  const { reason, unreachableVia, nearest = [] } = plan;
  const isAtVia = reason === 'noRoad' && unreachableVia;
  const { icon, isAboutRoads, step = 'editTrip' } = REASONS[reason];
  const actions = {
    retry,
    clearLimits,
    editTrip: navigation.goBack,
    editVehicle: () =>
      navigation.replace('VehicleForm', { vehicleId: request.vehicle.id }),
  };
  const isFiltered = Object.keys(request.filters).some(
    name => name !== 'speed',
  );
  const coverage = !isAboutRoads && coverageNotice(t, plan);
  return (
    <ScreenFrame padded={false}>
      {caution}
      {coverage && <Notice flush {...coverage} />}
      <StateMessage
        icon={icon}
        title={t(`noStop.reasons.${isAtVia ? 'noRoadToVia' : reason}`, {
          name: unreachableVia?.name,
        })}
        text={t(`noStop.advice.${reason}`)}
        action={{ label: t(`noStop.steps.${step}`), onPress: actions[step] }}
      />
      {!isAboutRoads && mayNeedNoStop(request) && (
        <ActionButton
          mode="text"
          style={styles.secondStep}
          onPress={dropTarget}
        >
          {t('plan.onlyNeededOffer')}
        </ActionButton>
      )}
      {!isAboutRoads && nearest.length > 0 && (
        <Nearest stations={nearest} isFiltered={isFiltered} />
      )}
    </ScreenFrame>
  );
}
