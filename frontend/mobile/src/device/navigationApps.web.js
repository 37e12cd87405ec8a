import { ANDROID_PACKAGES, navigationLink } from './navigationLinks';

/** A browser has none of the apps, so the preview shows what a phone without them shows. */
export const findNavigationApps = async trip =>
  Object.keys(ANDROID_PACKAGES).map(id => ({
    id,
    ...navigationLink(id, trip, { appId: location.origin }),
    installed: false,
    storeUrl: null,
  }));

export const openLink = async url => window.open(url, '_blank', 'noopener');
