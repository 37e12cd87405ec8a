export const SAVED_ICONS = { home: 'home', work: 'office-building' };
