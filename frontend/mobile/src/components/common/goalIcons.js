/** The icon of each kind of place that a trip calls at. */
export const GOAL_ICONS = {
  charge: 'ev-station',
  fuel: 'gas-station',
  via: 'map-marker',
  destination: 'flag-checkered',
};
