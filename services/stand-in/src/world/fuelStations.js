import { between, chance, oneOf } from './noise.js';
import { placeSites } from './sites.js';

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
  restArea: [5, 45],
  interchange: [-40, 30],
  roadside: [-75, 10],
  town: [-70, 50],
};
const CAPITAL_MARKUP_WON = 85;
const ISLAND_MARKUP_WON = 40;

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
    (sanctionListed ? -95 : between(...MARKUP_WON[setting], id, 'markup')) +
    (town.size === 'capital' ? CAPITAL_MARKUP_WON : 0) +
    (town.isOnJeju ? ISLAND_MARKUP_WON : 0);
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
