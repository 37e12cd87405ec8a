import { phone } from '../phone';

export const USUAL_BRIGHTNESS = 0.4;
export const display = { brightness: USUAL_BRIGHTNESS };

phone.onWipe(() => (display.brightness = USUAL_BRIGHTNESS));

export const getBrightnessLevel = async () => display.brightness;

export async function setBrightnessLevel(level) {
  display.brightness = level;
}
