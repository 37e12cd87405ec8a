import { Linking, Platform } from 'react-native';
import { appId } from './appInfo';
import {
  ANDROID_PACKAGES,
  NAVIGATION_APPS,
  navigationLink,
} from './navigationLinks';

/** The navigation apps of this platform, each with its link for `trip` and, if missing, its store page. */
export function findNavigationApps(trip) {
  const isAndroid = Platform.OS === 'android';
  const ids = isAndroid ? Object.keys(ANDROID_PACKAGES) : NAVIGATION_APPS;
  return Promise.all(
    ids.map(async id => {
      const link = navigationLink(id, trip, {
        osVersion: Platform.Version,
        appId: appId(),
      });
      const installed = await Linking.canOpenURL(link.url).catch(() => false);
      const storeUrl = isAndroid
        ? `market://details?id=${ANDROID_PACKAGES[id]}`
        : null;
      return { id, ...link, installed, storeUrl };
    }),
  );
}

export const openLink = url => Linking.openURL(url);
