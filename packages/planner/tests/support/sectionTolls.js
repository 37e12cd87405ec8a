import { SectionTolls } from '#planner';

/**
 * `{ tollWon, runningWon }` for driving through `spots` in order, and `extraWon` if there is one stop.
 * The car waits `stopMin` at each stop, and with `staysOnHighway` they are all rest areas.
 */
export function priceDrive(
  { query, tolls },
  spots,
  {
    vehicle = {},
    departAt,
    weighting = 'fastest',
    stopMin = 0,
    staysOnHighway,
  },
) {
  const section = new SectionTolls({ tolls }, { vehicle, departAt });
  function legOf(from, to, leaveAt) {
    // The planner sums the leg to the destination backward, and the others forward.
    const { sums, seconds } =
      to === spots.at(-1) && from !== spots[0]
        ? query.to(weighting, to, [from], section.tally)
        : query.from(weighting, from, [to], section.tally);
    return { passage: sums[0], leaveAt, arriveAt: leaveAt + 1000 * seconds[0] };
  }
  const direct = legOf(spots[0], spots.at(-1), departAt);
  const legs = [];
  for (let at = 1; at < spots.length; at++) {
    const leaveAt = at > 1 ? legs.at(-1).arriveAt + stopMin * 60_000 : departAt;
    legs.push({
      ...legOf(spots[at - 1], spots[at], leaveAt),
      staysOnHighway: staysOnHighway && at + 1 < spots.length,
    });
  }
  return {
    ...section.price(legs, direct),
    ...(legs.length === 2 && { extraWon: section.extraWon(...legs, direct) }),
  };
}
