import { i18n } from '@/i18n';
import { selectTrip } from '@/store/slices/watchSlice';
import { inboxQuery, recallsQuery, subsidiesQuery } from '../announcements';
import {
  nearbyQuery,
  stationQuery,
  stationsByIdQuery,
  unplacedQuery,
} from '../stations';
import { formatRemaining, priceFacts } from './wording';

const toStation = ({ targetId }) => ['StationDetail', { stationId: targetId }];

const ABOUT_A_STATION = {
  screen: toStation,
  changes: [nearbyQuery, stationQuery, stationsByIdQuery, unplacedQuery],
};

/** An alert from an older backend states less of its car. */
const vehiclesNamedBy = (car, vehicles) =>
  vehicles.filter(vehicle =>
    ['modelName', 'year', 'powertrain', 'fuelType'].every(
      field => !car[field] || car[field] === vehicle[field],
    ),
  );

/**
 * For each of `ALERT_TYPES`: its icon, the `facts` that its wording needs beyond its data, the
 * `screen` that a tap opens, and the queries whose data it `changes`.
 */
export const PRESENTATION = {
  priceChange: { ...ABOUT_A_STATION, icon: 'swap-vertical', facts: priceFacts },
  targetPrice: {
    ...ABOUT_A_STATION,
    icon: 'bullseye-arrow',
    facts: priceFacts,
  },
  freeSlot: {
    ...ABOUT_A_STATION,
    icon: 'ev-station',
    facts: ({ available }) => ({ count: available }),
  },
  guidance: {
    icon: 'navigation-variant-outline',
    facts: ({ alternatives, isOutOfReach, isPassed }) => ({
      context: (isOutOfReach && 'outOfReach') || (isPassed && 'passed'),
      advice: alternatives
        ? i18n.t('alerts.guidance.alternatives', { count: alternatives })
        : i18n.t('alerts.guidance.noAlternatives'),
    }),
    // The watch's own standing notification names no station.
    screen: (alert, state) =>
      !alert.targetId ||
      selectTrip(state)?.legs.some(leg => leg.goal.stationId === alert.targetId)
        ? ['GuidanceWatch']
        : toStation(alert),
    changes: [],
  },
  subsidy: {
    icon: 'cash-multiple',
    facts: ({ status, remaining }) => ({
      status: i18n.t(`subsidy.status.${status}`),
      units: formatRemaining(remaining),
    }),
    screen: ({ targetId }) => ['Subsidy', { regionCode: targetId }],
    changes: [subsidiesQuery],
  },
  recall: {
    icon: 'car-wrench',
    facts(data, vehicles) {
      const nicknames = vehiclesNamedBy(data, vehicles)
        .map(({ nickname }) => nickname)
        .join(', ');
      return {
        vehicle:
          nicknames && nicknames !== data.modelName
            ? `${nicknames} (${data.modelName})`
            : data.modelName,
      };
    },
    screen: ({ targetId, data }, state) => [
      'Recalls',
      {
        recallId: targetId,
        car: data,
        vehicleId: data && vehiclesNamedBy(data, state.vehicles.all)[0]?.id,
      },
    ],
    changes: [recallsQuery],
  },
  inbox: {
    icon: 'email-outline',
    facts: ({ kind }) => ({ kind: i18n.t(`inbox.kind.${kind}`) }),
    screen: ({ targetId }) => ['InboxItem', { itemId: targetId }],
    changes: [inboxQuery],
  },
};

// A newer backend's type is kept, and reads in full once the app is updated.
const UNKNOWN_TYPE = {
  wording: 'unknownType',
  icon: 'bell-outline',
  facts: () => ({}),
  screen: () => ['NotificationCenter'],
  changes: [],
};

export const presentationOf = ({ type }) => PRESENTATION[type] ?? UNKNOWN_TYPE;

/** An alert's `{ icon, title, body }` in the app's language, with the driver's own names for things. */
export function describeAlert(alert, { favorites, vehicles }) {
  const { type, targetId, data } = alert;
  const { icon, facts, wording = type } = presentationOf(alert);
  const favorite = favorites.all.find(
    ({ stationId }) => stationId === targetId,
  );
  const values = {
    ...data,
    stationName: favorite?.nickname || data.stationName,
    ...facts(data, vehicles.all),
  };
  const title = i18n.t(`alerts.${wording}.title`, values);
  return {
    icon,
    title: data.scripted ? i18n.t('alerts.scripted', { title }) : title,
    body: i18n.t(`alerts.${wording}.body`, values),
  };
}
