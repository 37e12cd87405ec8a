import { formatKm, formatMinutes, formatNumber } from '@/utils/format';
import { levelsAtVia, mayRefuseCard, stopsOf } from './rules';
import { formatKmh, formatPct } from './wording';

/** The server's note with this code, if it is about this option. */
export const noteOn = ({ notes }, { kind }, code) =>
  notes.find(
    note => note.code === code && (note.kinds?.includes(kind) ?? true),
  );

export function coverageNotice(t, plan) {
  const note = noteOn(plan, {}, 'lowCoverage');
  return (
    note && {
      icon: 'map-marker-question-outline',
      text: t('result.notices.lowCoverage', {
        placed: formatNumber(note.placed),
        total: formatNumber(note.total),
      }),
    }
  );
}

/** What a driver should know before starting an option, the gravest first, as `{ icon, text }`. */
export function noticesFor(t, plan, option, { card, arrivePct }) {
  const { gap, stop, canFinish } = option;
  const stops = stopsOf(option);
  const notice = (code, icon, values) => ({
    icon,
    text: t(`result.notices.${code}`, values),
  });
  const noted = code => noteOn(plan, option, code);
  const unbacked = stops.filter(each => !each.backup);
  const hours = stop?.hoursText ? 'hoursAsWritten' : 'hoursUnknown';
  return [
    gap &&
      notice('gap', 'alert-outline', {
        from: formatKm(gap.fromKm),
        to: formatKm(gap.toKm),
      }),
    noted('needsOtherStop') && notice('needsOtherStop', 'alert-outline'),
    canFinish &&
      noted('belowReserve') &&
      notice('belowReserve', 'gauge-low', {
        reserve: formatPct(plan.reservePct),
      }),
    noted('belowArriveLevel') &&
      notice('belowArriveLevel', 'flag-checkered', {
        level: formatPct(arrivePct),
      }),
    noted('slowFallback') &&
      option.totalChargeMin > 0 &&
      notice('slowFallback', 'timer-sand', {
        time: formatMinutes(option.totalChargeMin),
      }),
    canFinish &&
      noted('noBackup') &&
      notice(
        unbacked.length > 1 ? 'noBackups' : 'noBackup',
        'alert-circle-outline',
        {
          total: unbacked.length,
          name: unbacked[0].stop.name,
        },
      ),
    stops.some(({ unitPriceWon }) => unitPriceWon === null) &&
      (stops.some(each => mayRefuseCard(card, each))
        ? { icon: 'credit-card-off-outline', text: t('fees.mayNotWork') }
        : notice('priceUnknown', 'help-circle-outline')),
    option.hoursUnknown &&
      notice(
        option.stopKind === 'fuel' ? 'night' : hours,
        'clock-alert-outline',
        {
          hours: stop.hoursText,
        },
      ),
    ...['tollsUnavoidable', 'roadsOutdated'].map(
      code => noted(code) && notice(code, 'boom-gate-outline'),
    ),
    stop &&
      option.noStopNeeded &&
      notice('noStopNeeded', 'check-circle-outline'),
    option.kind === 'highway' &&
      noted('highwayTooSlow') &&
      notice('highwayTooSlow', 'highway'),
    stop && coverageNotice(t, plan),
  ].filter(Boolean);
}

/** What changes an option's range or tolls from the usual, in a few words each, as `{ icon, label }`. */
export function factorsOf(t, plan, option) {
  const factor = (code, icon, valuesOf) => {
    const note = noteOn(plan, option, code);
    return (
      note && { icon, label: t(`result.factors.${code}`, valuesOf?.(note)) }
    );
  };
  return [
    factor('speedCutsRange', 'speedometer', ({ cruiseKmh, pct }) => ({
      speed: formatKmh(cruiseKmh),
      share: formatPct(pct),
    })),
    factor('climbCutsRange', 'image-filter-hdr', ({ climbM, pct }) => ({
      metres: formatNumber(climbM),
      share: formatPct(pct),
    })),
    factor('tollFreeHoliday', 'boom-gate-up-outline'),
  ].filter(Boolean);
}

/** The small print of an option's totals: what they assume and what they leave out. */
export function remarksOn(t, plan, option) {
  const { via } = option;
  return [
    t('journey.leftOut'),
    via.some(({ stayMin }) => stayMin > 0) && t('journey.remarks.stays'),
    via.some(place => levelsAtVia(option, place).filledPct) &&
      t('journey.remarks.filledAtVia'),
    ...['hiPassAssumed', 'holidaysUnknown', 'noHeights'].map(
      code => noteOn(plan, option, code) && t(`journey.remarks.${code}`),
    ),
  ].filter(Boolean);
}
