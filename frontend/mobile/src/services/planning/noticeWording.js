import { formatKm, formatMinutes, formatNumber } from '@/utils/format';

const NOTE_ICONS = {
  needsOtherStop: 'alert-outline',
  pickNotEligible: 'swap-horizontal',
  slowFallback: 'timer-sand',
  highwayTooSlow: 'highway',
  lowCoverage: 'map-marker-question-outline',
};

const concerns = (note, { kind }) =>
  note.code === 'highwayTooSlow'
    ? kind === 'highway'
    : (note.kinds?.includes(kind) ?? true);

/** What a driver should know before starting an option, the gravest first, as `{ icon, text }`. */
export function noticesFor(t, plan, option, card) {
  const { gap, hybrid, stop } = option;
  const own = (code, icon, values) => ({
    icon,
    text: t(`result.notices.${code}`, values),
  });
  const fromServer = code => {
    const note = plan.notes.find(
      each => each.code === code && concerns(each, option),
    );
    if (!note) return null;
    return own(code, NOTE_ICONS[code], {
      time: formatMinutes(option.totalChargeMin),
      ...(note.total && {
        placed: formatNumber(note.placed),
        total: formatNumber(note.total),
      }),
    });
  };
  const hours = stop.hoursText ? 'hoursAsWritten' : 'hoursUnknown';
  return [
    gap &&
      own('gap', 'alert-outline', {
        from: formatKm(gap.fromKm),
        to: formatKm(gap.toKm),
      }),
    fromServer('needsOtherStop'),
    fromServer('pickNotEligible'),
    fromServer('slowFallback'),
    hybrid?.fuelRequired &&
      hybrid.better === 'charge' &&
      option.stopKind === 'fuel' &&
      own('fuelRequired', 'gas-station'),
    option.costWon === null &&
      (card
        ? { icon: 'credit-card-off-outline', text: t('fees.mayNotWork') }
        : own('priceUnknown', 'help-circle-outline')),
    option.hoursUnknown &&
      own(option.stopKind === 'fuel' ? 'night' : hours, 'clock-alert-outline', {
        hours: stop.hoursText,
      }),
    option.noStopNeeded && own('noStopNeeded', 'check-circle-outline'),
    fromServer('highwayTooSlow'),
    fromServer('lowCoverage'),
  ].filter(Boolean);
}
