import dayjs from 'dayjs';
import {
  chargerMatches,
  currentStatus,
  FUEL_PRICE_LIFETIME_MS,
  STATUS_LIFETIME_MS,
} from '#rules';
import { i18n } from '@/i18n';
import { formatPriceMove } from '@/services/alerts/wording';
import { formatDay, joinFacts } from '@/utils/format';
import { fuelToShow, summarize } from '@/services/stations/wording';

/** Raise it, here and in Snapshot.kt and Snapshot.swift, when a key changes its name or meaning. */
const FORMAT_VERSION = 1;
const ROWS_PER_PANEL = 3;
const ALREADY_EXPIRED = 0;

/** The favorites on each widget, in the order in which they were saved. The combined one alternates. */
export function favoritesByPanel(favorites) {
  const [fuel, charge] = ['fuel', 'charge'].map(kind =>
    favorites
      .filter(favorite => favorite.kind === kind)
      .slice(0, ROWS_PER_PANEL),
  );
  const alternating = Array.from({ length: ROWS_PER_PANEL }, (_, index) => [
    fuel[index],
    charge[index],
  ]);
  return {
    fuel,
    charge,
    combined: alternating.flat().filter(Boolean).slice(0, ROWS_PER_PANEL),
  };
}

function fuelFacts(favorite, station) {
  const fuelType = favorite.fuelType ?? fuelToShow(station);
  const { price, changeWon } = summarize(station, { fuelType });
  return {
    value: price,
    detail: joinFacts(
      fuelType && i18n.t(`terms.fuelType.${fuelType}`),
      changeWon && formatPriceMove(changeWon),
    ),
    expiresAt: Date.parse(station.updatedAt) + FUEL_PRICE_LIFETIME_MS,
  };
}

/** The count stands until the oldest status in it is 30 minutes old. */
function chargeFacts(station, need, now) {
  const counted = station.counts
    ? [station]
    : station.chargers.filter(
        charger =>
          chargerMatches(charger, need) &&
          currentStatus(charger, now) !== 'unknown',
      );
  const statusTimes = counted.map(({ statusAt }) => Date.parse(statusAt) || 0);
  return {
    value: summarize(station, { need, now }).availability,
    detail: station.operatorName,
    expiresAt: Math.min(now, ...statusTimes) + STATUS_LIFETIME_MS,
  };
}

function rowOf(favorite, station, need, now) {
  const unknown = i18n.t('common.unknown');
  return {
    name:
      favorite.nickname || station?.name || favorite.name || favorite.stationId,
    link: `evfuel://station/${encodeURIComponent(favorite.stationId)}`,
    detail: '',
    value: unknown,
    expiredValue: unknown,
    expiresAt: ALREADY_EXPIRED,
    ...(station &&
      (station.kind === 'fuel'
        ? fuelFacts(favorite, station)
        : chargeFacts(station, need, now))),
  };
}

/**
 * Everything that the widgets draw, already worded. `reply` is that of GET /stations, or absent if
 * there has been none; `need` says which chargers count.
 */
export function buildWidgetSnapshot({ favorites, reply, need, sample, now }) {
  const stations = new Map(
    reply?.stations.map(station => [station.id, station]),
  );
  // A widget keeps its text past midnight, so the time always has its date.
  const asOf = reply
    ? i18n.t('widgets.asOf', {
        time: `${formatDay(reply.asOf)} ${dayjs(reply.asOf).format('HH:mm')}`,
      })
    : '';
  const panels = Object.entries(favoritesByPanel(favorites)).map(
    ([kind, shown]) => [
      kind,
      {
        title: joinFacts(
          i18n.t(`widgets.title.${kind}`),
          sample && i18n.t('common.sample'),
        ),
        asOf: shown.length > 0 ? asOf : '',
        emptyText: i18n.t('widgets.empty'),
        rows: shown.map(favorite =>
          rowOf(favorite, stations.get(favorite.stationId), need, now),
        ),
      },
    ],
  );
  return { version: FORMAT_VERSION, panels: Object.fromEntries(panels) };
}
