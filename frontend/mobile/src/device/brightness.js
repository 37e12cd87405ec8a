import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';

/** 0 to 1. Android gives -1 while the window follows the system, and takes it back to do so again. */
export const readBrightness = () => getBrightnessLevel();

export const setBrightness = level => setBrightnessLevel(level);
