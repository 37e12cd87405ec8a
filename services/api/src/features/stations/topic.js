import { stationOr404 } from './stations.js';
import { chargersView } from './stationViews.js';

const STATION_TOPIC = 'station:';

function pushChargers(io, { mirror }) {
  const { rooms } = io.sockets.adapter;
  const watched = () =>
    [...rooms.keys()]
      .filter(room => room.startsWith(STATION_TOPIC))
      .map(room => mirror.charge.get(room.slice(STATION_TOPIC.length)))
      .filter(Boolean);

  return mirror.subscribe(({ what, stations = [] }) => {
    for (const station of what === 'chargers' ? watched() : stations) {
      const topic = STATION_TOPIC + station.id;
      if (rooms.has(topic))
        io.to(topic).emit('message', {
          topic,
          data: chargersView(station, Date.now()),
        });
    }
  });
}

export const stationTopic = {
  spelling: `${STATION_TOPIC}ID`,
  roomsOf(topic, _session, { mirror }) {
    if (!topic.startsWith(STATION_TOPIC)) return null;
    stationOr404(mirror.charge.get(topic.slice(STATION_TOPIC.length)));
    return [topic];
  },
  push: pushChargers,
};
