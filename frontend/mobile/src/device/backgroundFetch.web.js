// A closed page runs nothing. The preview catches up when it is opened.
export function scheduleBackgroundFetch() {}
