// Plans on the national roads with the real stations, fees, tolls and heights. The parts share one import and one
// set of planning threads, so they run as one file; choose among them with Jest's -t.
import './fromSeoul.js';
import './namedTrips.js';
import './openingHours.js';
import './bruteForce.js';
import './randomTrips.js';
import './routes.js';
import './battery.js';
import './returnTrips.js';
