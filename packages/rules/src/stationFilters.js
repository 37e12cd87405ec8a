const allows = (choices, value) => !choices?.length || choices.includes(value);

/** An amenity that nobody supplied is unknown, so it does not pass a filter that asks for it. */
export const passesFuelFilters = (station, filters = {}) =>
  (!filters.self || station.isSelf === true) &&
  (!filters.carWash || station.hasCarWash === true) &&
  (!filters.store || station.hasStore === true) &&
  allows(filters.brands, station.brand);

/** The filters on the station itself; `chargerMatches` judges its chargers. */
export const passesChargeFilters = (station, filters = {}) =>
  (!filters.highway || station.isHighway) &&
  (!filters.parkingFee || station.parkingFee === filters.parkingFee) &&
  allows(filters.operators, station.operator) &&
  allows(filters.stationTypes, station.stationType);
