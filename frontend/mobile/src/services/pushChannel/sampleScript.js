import { CHARGER_SPEEDS, CONNECTORS } from '#rules';
import { i18n } from '@/i18n';
import { newId } from '@/utils/newId';
import { ALERTS_TOPIC } from './topics';

const scripted = (type, targetId, data) => ({
  alert: { id: newId(), type, targetId, data: { ...data, scripted: true } },
});

/** One invented alert for each kind of thing that the driver follows. */
function alertsFor({ favorites, subsidy, vehicles }) {
  const [fuel, charge] = ['fuel', 'charge'].map(kind =>
    favorites.all.find(favorite => favorite.kind === kind),
  );
  const [regionCode] = subsidy.watchedRegionCodes;
  const [vehicle] = vehicles.all;
  return [
    fuel &&
      scripted('priceChange', fuel.stationId, {
        stationName: fuel.name,
        fuelType: fuel.fuelType ?? 'gasoline',
        fromWon: 1620,
        toWon: 1590,
      }),
    charge &&
      scripted('freeSlot', charge.stationId, {
        stationName: charge.name,
        available: 1,
      }),
    regionCode &&
      scripted('subsidy', regionCode, {
        regionName: i18n.t('subsidy.myRegion'),
        status: 'reallocated',
        remaining: 100,
      }),
    vehicle &&
      scripted('recall', 'scripted', {
        modelName: vehicle.modelName,
        title: i18n.t('common.sample'),
      }),
  ].filter(Boolean);
}

function filledStation(topic) {
  const asOf = new Date().toISOString();
  const chargers = CHARGER_SPEEDS.map(speed => ({
    id: speed,
    speed,
    kw: null,
    connectors: CONNECTORS,
    status: 'charging',
    statusAt: asOf,
    restricted: false,
  }));
  return { stationId: topic.slice(topic.indexOf(':') + 1), asOf, chargers };
}

/** A price drop, a free charger, a reallocation and a recall; and any followed station fills up. */
export const sampleScript = (topic, state) =>
  topic === ALERTS_TOPIC ? alertsFor(state) : [filledStation(topic)];
