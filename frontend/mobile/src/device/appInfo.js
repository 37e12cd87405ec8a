import { getVersion } from 'react-native-device-info';

export const appVersion = () => getVersion();

/** A tag such as ko-KR. */
export const phoneLocale = () => Intl.DateTimeFormat().resolvedOptions().locale;
