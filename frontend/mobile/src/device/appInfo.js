import { getBundleId, getVersion } from 'react-native-device-info';

/** The bundle id on iOS, the application id on Android. */
export const appId = () => getBundleId();

export const appVersion = () => getVersion();

/** A tag such as ko-KR. */
export const phoneLocale = () => Intl.DateTimeFormat().resolvedOptions().locale;
