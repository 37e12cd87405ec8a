/** Two purchases, as levels, that between them favour a stop for its detour and for its price. */
const [FROM_PCT, SMALL_TO_PCT, LARGE_TO_PCT] = [10, 25, 70];

/**
 * The few waypoints that can matter among thousands. Those with the same `groupOf` could stand in
 * for each other, so each group keeps its best for a small purchase, for a large one, and for a
 * large one at any hour.
 */
export function shortlist({ weights }, waypoints, groupOf) {
  const groups = new Map();
  for (const waypoint of waypoints) {
    const { stop } = waypoint;
    const key = groupOf(stop);
    let group = groups.get(key);
    if (!group) groups.set(key, (group = { kept: [], weights: [] }));

    const callWeight =
      waypoint.stopWeight +
      6 * weights.perSecond * stop.addedTenths +
      waypoint.detourWeight -
      waypoint.fillWeight(FROM_PCT);
    const largeWeight = callWeight + waypoint.fillWeight(LARGE_TO_PCT);
    keepLightest(
      group,
      0,
      waypoint,
      callWeight + waypoint.fillWeight(SMALL_TO_PCT),
    );
    keepLightest(group, 1, waypoint, largeWeight);
    if (stop.market.isAlwaysOpen(stop.index))
      keepLightest(group, 2, waypoint, largeWeight);
  }
  return [...groups.values()].flatMap(group => group.kept);
}

function keepLightest({ kept, weights }, place, waypoint, weight) {
  if (place < kept.length && weights[place] <= weight) return;
  kept[place] = waypoint;
  weights[place] = weight;
}
