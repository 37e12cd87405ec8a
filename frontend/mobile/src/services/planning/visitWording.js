import dayjs from 'dayjs';
import {
  formatDay,
  formatKm,
  formatMinutes,
  formatNumber,
  formatWon,
  joinFacts,
} from '@/utils/format';
import { kmLeft, levelsAtVia, levelsFor, mayRefuseCard } from './rules';
import {
  describeChargers,
  describeChargeTime,
  describeExit,
  describeUnitPrice,
  formatAmount,
  formatPct,
  formatStay,
} from './wording';

// Less than these is lost in the other estimates.
const NOTABLE_SHORTFALL_PCT = 3;
const NOTABLE_WAIT_MIN = 3;

/** hh:mm, led by the day only where that has changed since the `earlier` time. */
export function formatTimeAfter(time, earlier) {
  const clock = dayjs(time).format('HH:mm');
  return dayjs(time).isSame(earlier, 'day')
    ? clock
    : `${formatDay(time)} ${clock}`;
}

/** Like the purchase beside it, this is what is paid at the station, with no detour in it. */
function toTargetText(t, { toTarget, leaveLevelPct, stopKind }, request) {
  const { targetPct } = levelsFor(request, stopKind);
  if (!toTarget || !(targetPct - leaveLevelPct >= NOTABLE_SHORTFALL_PCT))
    return null;
  return t('journey.toTarget', {
    level: formatPct(targetPct),
    purchase: joinFacts(
      formatAmount(stopKind, toTarget.amount),
      toTarget.costWon !== null && formatWon(toTarget.costWon),
    ),
  });
}

const backupFact = (t, { backup }) =>
  backup
    ? {
        icon: 'lifebuoy',
        text: t('journey.backup', {
          name: backup.stop.name,
          km: formatKm(backup.km),
        }),
      }
    : {
        icon: 'alert-circle-outline',
        text: t('journey.noBackup'),
        isWarning: true,
      };

/** What a driver needs to know at one stop of a trip, as `{ icon, text, isWarning }`. */
export function factsOfVisit(t, visit, { request, isHybrid, isLater }) {
  const { stopKind, buyAmount, unitPriceWon, waitMin, arriveLevelPct } = visit;
  const { vehicle, reservePct, rangePct } = request;
  const isCharger = stopKind === 'charge';
  // A hybrid's reserve and its range lie in the tank.
  const countsOnIt = !(isHybrid && isCharger);
  const facts = [
    {
      icon: isCharger ? 'lightning-bolt' : 'gas-station',
      text: joinFacts(
        formatAmount(stopKind, buyAmount),
        describeUnitPrice(stopKind, unitPriceWon),
      ),
    },
    { icon: 'arrow-collapse-up', text: toTargetText(t, visit, request) },
    { icon: 'ev-station', text: describeChargers(t, visit, { isLater }) },
    {
      icon: 'timer-outline',
      text: joinFacts(
        describeChargeTime(t, visit),
        waitMin >= NOTABLE_WAIT_MIN &&
          t('journey.wait', { time: formatMinutes(waitMin) }),
      ),
    },
    { icon: 'highway', text: describeExit(t, visit) },
    {
      icon: 'clock-alert-outline',
      text: visit.hoursUnknown && t('journey.hoursUnknown'),
    },
    {
      icon: 'credit-card-off-outline',
      text: mayRefuseCard(request.card, visit) && t('fees.mayNotWorkShort'),
    },
    {
      icon: 'gauge-low',
      text:
        countsOnIt &&
        Math.round(arriveLevelPct) < reservePct &&
        t('journey.belowReserve', {
          km: formatNumber(kmLeft(vehicle, stopKind, arriveLevelPct, rangePct)),
          reserve: formatPct(reservePct),
        }),
    },
    isCharger && countsOnIt && backupFact(t, visit),
  ];
  return facts.filter(fact => fact.text);
}

/** What happens at a via, as `{ icon, text }`. */
export function factsOfVia(t, option, via) {
  const { stayMin, arriveAt, leaveAt } = via;
  const { arrival, filledPct } = levelsAtVia(option, via);
  return [
    {
      icon: 'clock-outline',
      text:
        stayMin > 0 &&
        joinFacts(
          t('journey.stay', { time: formatStay(t, stayMin) }),
          arrival &&
            t('plan.options.leavingAt', {
              time: formatTimeAfter(leaveAt, arriveAt),
            }),
        ),
    },
    {
      icon: 'cash-remove',
      text: filledPct && t('journey.fillsHere'),
    },
  ].filter(fact => fact.text);
}
