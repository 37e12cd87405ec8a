import { connectivitySlice } from './connectivitySlice';
import { favoritesSlice } from './favoritesSlice';
import { locationSlice } from './locationSlice';
import { nearbySlice } from './nearbySlice';
import { outboxSlice } from './outboxSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { toastSlice } from './toastSlice';
import { vehiclesSlice } from './vehiclesSlice';
import { alertPrefsSlice } from './alertPrefsSlice';
import { alertsSlice } from './alertsSlice';
import { inboxSlice } from './inboxSlice';
import { recallRecordsSlice } from './recallRecordsSlice';
import { subsidySlice } from './subsidySlice';
import { planSlice } from './planSlice';
import { watchSlice } from './watchSlice';

/**
 * Every slice of the store. One with `savedIn` ('settings' or 'database') outlives a restart, less
 * its `unsaved` keys. Slices that must change together share a storage.
 */
export const SLICES = [
  { slice: connectivitySlice },
  { slice: locationSlice },
  { slice: toastSlice },
  { slice: settingsSlice, savedIn: 'settings' },
  { slice: sessionSlice, savedIn: 'settings' },
  { slice: nearbySlice, savedIn: 'settings' },
  { slice: favoritesSlice, savedIn: 'settings' },
  { slice: outboxSlice, savedIn: 'settings', unsaved: ['lastRefusal'] },
  { slice: vehiclesSlice, savedIn: 'database' },
  { slice: alertPrefsSlice, savedIn: 'settings' },
  { slice: subsidySlice, savedIn: 'settings' },
  { slice: inboxSlice, savedIn: 'settings', unsaved: ['popupsClosed'] },
  { slice: alertsSlice, savedIn: 'database' },
  { slice: recallRecordsSlice, savedIn: 'database' },
  { slice: planSlice, savedIn: 'database', unsaved: ['draft', 'result'] },
  {
    slice: watchSlice,
    savedIn: 'database',
    unsaved: ['stopped', 'fixQuality', 'checkFailed', 'offersFailure'],
  },
];
