export const toTenth = value => Math.round(value * 10) / 10;

export const toHundredth = value => Math.round(value * 100) / 100;

/** Metres as km, to the metre. */
export const asKm = metres => Math.round(metres) / 1000;

/** Seconds as minutes, to a tenth. */
export const asMinutes = seconds => Math.round(seconds / 6) / 10;
