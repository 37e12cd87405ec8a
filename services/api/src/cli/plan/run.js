import { readSettings } from '../../platform/config/settings.js';
import { openBackend } from './backends.js';
import { placeName, planText } from './planText.js';
import { placesIn, readPosition, requestFrom } from './request.js';

const SAMPLE_NOTICE =
  'Sample data: nothing has been imported, so these roads, stations and prices are made up.';

async function findPlace(backend, text) {
  const position = readPosition(text);
  if (position) return { name: text, ...position };
  const place = await backend.findPlace(text);
  if (place && place.match !== 'whole')
    console.error(
      `No place is called "${text}", so the plan takes a guess: ${placeName(place)}.`,
    );
  if (place) return place;
  throw new Error(
    `No place is called "${text}". Give lat,lng, or import names with: evfuel import places FILE`,
  );
}

export async function run(flags, openSample) {
  // Loading the data takes seconds, so a bad flag is refused first.
  const anywhere = { lat: 0, lng: 0 };
  const typed = placesIn(flags);
  const { vehicle } = requestFrom(
    flags,
    typed.map(each => ({ ...each, ...(readPosition(each.text) ?? anywhere) })),
  );

  const backend = await openBackend(readSettings(), vehicle, openSample);
  try {
    const places = [];
    for (const each of typed)
      places.push({ ...each, ...(await findPlace(backend, each.text)) });
    const plan = await backend.plan(requestFrom(flags, places));
    if (plan.sample)
      (flags.json ? console.error : console.log)(`${SAMPLE_NOTICE}\n`);
    console.log(
      flags.json ? JSON.stringify(plan, null, 2) : planText(plan, places),
    );
  } finally {
    await backend.close();
  }
}
