/**
 * How many stops, by position, lie before and after any stop when no leg is over `legM`, and the
 * `links` that make it so: the stops that get farthest from each end.
 */
export class Stages {
  /** The most `toStopM` that 0, 1, ... stops before can reach, and the most `onwardM` that as many after can cover. */
  #reachM;
  #coverM;
  links = [];

  constructor(course, stops, { firstLegM, legM, lastLegM }) {
    const limits = (limitM, near, far) => {
      const limitsM = [limitM];
      for (;;) {
        let link = null;
        for (const stop of stops) {
          if (near(stop) <= limitsM.at(-1) && (!link || far(stop) < far(link)))
            link = stop;
        }
        const nextM = link && legM + course.directM - far(link);
        if (link) this.links.push(link);
        if (!(nextM > limitsM.at(-1))) return limitsM;
        limitsM.push(nextM);
      }
    };
    const toStopM = stop => stop.toStopM;
    const onwardM = stop => stop.onwardM;
    this.#reachM = limits(firstLegM, toStopM, onwardM);
    this.#coverM = limits(lastLegM, onwardM, toStopM);
  }

  stopsBefore(stop) {
    return countBelow(this.#reachM, stop.toStopM);
  }

  stopsAfter(stop) {
    return countBelow(this.#coverM, stop.onwardM);
  }
}

function countBelow(limitsM, metres) {
  let count = 0;
  while (count < limitsM.length && limitsM[count] < metres) count++;
  return count;
}
