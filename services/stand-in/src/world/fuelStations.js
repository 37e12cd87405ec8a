import { straightKm } from '#rules';
import { between, chance, oneOf } from './noise.js';
import { placeSites } from './sites.js';
import { TOWNS } from './towns.js';

const DENSITY = {
  capital: 60,
  metropolis: 18,
  city: 4,
  county: 2,
  interchange: 0.8,
  roadside: 0.4,
};

const BRANDS = ['sk', 'sk', 'gs', 'gs', 'hyundai', 'soil', 'thrifty', 'nh'];
const BRAND_NAMES = {
  sk: 'SK에너지',
  gs: 'GS칼텍스',
  hyundai: 'HD현대오일뱅크',
  soil: 'S-OIL',
  thrifty: '알뜰주유소',
  nh: 'NH-OIL',
  e1: 'E1',
  other: '자가상표',
};

// Won over the national level. A rest area costs no detour and is dearer; the best prices lie off the route.
const MARKUP_WON = {
  restArea: [-5, 35],
  interchange: [-20, 35],
  roadside: [-85, 10],
  town: [-85, 50],
};
const SEOUL = TOWNS.find(({ size }) => size === 'capital');

// Land is dear in and around the big cities, so filling up at the start of a trip is seldom best.
function landMarkupWon(town) {
  if (town.isOnJeju || town.size === 'metropolis') return 45;
  return 105 * Math.max(0, 1 - straightKm(town, SEOUL) / 85);
}

function fuelTypesAt(id, setting) {
  if (setting !== 'restArea' && chance(0.1, id, 'lpgOnly')) return ['lpg'];
  return [
    'gasoline',
    'diesel',
    ...(chance(0.25, id, 'premium') ? ['premium'] : []),
    ...(chance(setting === 'restArea' ? 0.7 : 0.08, id, 'lpg') ? ['lpg'] : []),
  ];
}

function fuelStation({ setting, name, address, town, lat, lng }, index) {
  const id = `SF${String(index + 1).padStart(4, '0')}`;
  const isHighway = setting === 'restArea';
  const fuelTypes = fuelTypesAt(id, setting);
  const isLpgOnly = fuelTypes[0] === 'lpg';
  // A listed station is unbranded and suspiciously cheap, so that leaving it out of a plan shows.
  const sanctionListed = !isHighway && chance(0.02, id, 'sanction');
  const brand = isHighway ? 'thrifty' : oneOf(BRANDS, id, 'brand');
  const markupWon =
    (sanctionListed ? -110 : between(...MARKUP_WON[setting], id, 'markup')) +
    (isHighway ? 0 : landMarkupWon(town));
  const shownBrand = sanctionListed ? 'other' : isLpgOnly ? 'e1' : brand;
  return {
    id,
    name: `${name}${isHighway ? ' ' : ''}${isLpgOnly ? '충전소' : '주유소'}`,
    brand: shownBrand,
    brandName: BRAND_NAMES[shownBrand],
    address,
    district: town.area,
    lat,
    lng,
    isHighway,
    isSelf: chance(0.55, id, 'self'),
    hasCarWash: !isHighway && chance(0.55, id, 'wash'),
    hasStore: isHighway || chance(0.3, id, 'store'),
    qualityCertified: !sanctionListed && chance(0.12, id, 'certified'),
    sanctionListed,
    fuelTypes,
    markupWon,
  };
}

export const placeFuelStations = network =>
  placeSites(network, 'fuel', DENSITY).map(fuelStation);
