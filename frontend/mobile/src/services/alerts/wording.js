import { i18n } from '@/i18n';
import { formatNumber, formatWon } from '@/utils/format';

/** Each type of alert, in the order of the settings screen, with its icon. */
export const ALERT_ICONS = {
  priceChange: 'swap-vertical',
  targetPrice: 'bullseye-arrow',
  freeSlot: 'ev-station',
  guidance: 'navigation-variant-outline',
  subsidy: 'cash-multiple',
  recall: 'car-wrench',
  inbox: 'email-outline',
};

/** ▲ or ▼ with the won moved. */
export const formatPriceMove = won =>
  `${won > 0 ? '▲' : '▼'}${formatWon(Math.abs(won))}`;

export const formatRemaining = units =>
  units == null
    ? i18n.t('subsidy.remainingUnknown')
    : i18n.t('subsidy.remaining', { units: formatNumber(units) });

function priceFacts({ fuelType, fromWon, toWon, targetWon }) {
  const move =
    fromWon && fromWon !== toWon ? ` ${formatPriceMove(toWon - fromWon)}` : '';
  return {
    price: `${i18n.t(`terms.fuelType.${fuelType}`)} ${formatWon(toWon)}${move}`,
    target: targetWon && formatWon(targetWon),
  };
}

// What each type's wording needs beyond its data.
const FACTS = {
  priceChange: priceFacts,
  targetPrice: priceFacts,
  freeSlot: ({ available }) => ({ count: available }),
  guidance: ({ alternatives }) => ({
    count: alternatives,
    context: alternatives ? undefined : 'none',
  }),
  subsidy: ({ status, remaining }) => ({
    status: i18n.t(`subsidy.status.${status}`),
    units: formatRemaining(remaining),
  }),
  recall: () => ({}),
  inbox: ({ kind }) => ({ kind: i18n.t(`inbox.kind.${kind}`) }),
};

/** An alert's `{ title, body }` in the app's language. */
export function describeAlert({ type, data }) {
  const facts = { ...data, ...FACTS[type](data) };
  const title = i18n.t(`alerts.${type}.title`, facts);
  return {
    title: data.scripted ? i18n.t('alerts.scripted', { title }) : title,
    body: i18n.t(`alerts.${type}.body`, facts),
  };
}
