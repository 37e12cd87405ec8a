import { haltOf } from '@/services/guidance/legRules';
import { tripStarted } from '@/store/slices/watchSlice';
import { BUSAN } from './planning';
import { EV, SEOUL } from './samples';

/** It needs several stops to reach Busan. */
export const SMALL_EV = { ...EV, batteryKWh: 40 };

export const tripOf = app => app.store.getState().watch.trip;

export const nextHalt = app => haltOf(tripOf(app));

export const goalNames = app =>
  tripOf(app).legs.map(({ goal }) => goal.place.name);

/** Starts a winter trip from Seoul as Start does, which spares a test the form. Gives its option. */
export async function startTrip(app, changes) {
  const request = {
    origin: SEOUL,
    destination: { name: BUSAN, lat: 35.1798, lng: 129.075 },
    levelPct: 60,
    targetPct: 80,
    rangePct: 80,
    filters: { speed: 'fast' },
    ...changes,
  };
  const plan = await app.callAsDriver('POST', '/routes/plan', request);
  const [option] = plan.options;
  app.store.dispatch(tripStarted({ plan, request, option }));
  return option;
}

/** The position and heading of a car that is `km` along a leg's road. */
export function positionOn({ road }, km) {
  const next = road.findIndex(point => point.km > km);
  const [from, to] = road.slice(next - 1);
  const share = (km - from.km) / (to.km - from.km);
  const [north, east] = [to.lat - from.lat, to.lng - from.lng];
  const narrowing = Math.cos((from.lat * Math.PI) / 180);
  const degrees = (Math.atan2(east * narrowing, north) * 180) / Math.PI;
  return {
    lat: from.lat + share * north,
    lng: from.lng + share * east,
    heading: (degrees + 360) % 360,
  };
}
