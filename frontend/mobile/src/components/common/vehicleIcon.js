import { plugsIn } from '#rules';

export const vehicleIcon = vehicle =>
  plugsIn(vehicle) ? 'car-electric' : 'car';
