export const SEOUL = { lat: 37.5663, lng: 126.9779 };

const GAS_FIGURES = { fuelType: 'gasoline', tankL: 50, kmPerL: 12 };

export const FUEL_CAR = {
  id: 'fuel-car',
  nickname: 'Family car',
  powertrain: 'ICE',
  modelName: 'Sonata',
  year: 2021,
  ...GAS_FIGURES,
};

export const EV = {
  id: 'ev',
  nickname: 'Commuter',
  powertrain: 'EV',
  modelName: 'Ioniq 5',
  year: 2024,
  batteryKWh: 77,
  kmPerKWh: 5,
  // As if typed, so that its model's figures do not arrive in the middle of a test.
  maxDcKw: 150,
  fastChargeMin: 30,
  connectors: ['dcCombo', 'acSlow'],
};

export const PHEV = {
  id: 'phev',
  nickname: 'Plug-in',
  powertrain: 'PHEV',
  modelName: 'Niro PHEV',
  year: 2022,
  ...GAS_FIGURES,
  batteryKWh: 14,
  kmPerKWh: 5,
  connectors: ['acSlow'],
};
