// A page cannot change the screen's brightness.
export const readBrightness = async () => 1;
export async function setBrightness() {}
