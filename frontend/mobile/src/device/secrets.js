import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export async function readSecret(name) {
  const entry = await getGenericPassword({ service: name });
  return entry ? entry.password : null;
}

// Background work needs it while the phone is locked, and a backup must not carry it away.
export const writeSecret = (name, value) =>
  setGenericPassword(name, value, {
    service: name,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });

export const eraseSecret = name => resetGenericPassword({ service: name });
