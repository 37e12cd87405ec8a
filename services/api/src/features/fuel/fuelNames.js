export const FUEL_NAMES = {
  gasoline: { en: 'gasoline', ko: '휘발유' },
  premium: { en: 'premium', ko: '고급휘발유' },
  diesel: { en: 'diesel', ko: '경유' },
  lpg: { en: 'LPG', ko: 'LPG' },
};
