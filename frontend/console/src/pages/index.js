import { Feeds } from './Feeds.jsx';
import { Fees } from './Fees.jsx';
import { Held } from './Held.jsx';
import { Inbox } from './Inbox.jsx';
import { Overview } from './Overview.jsx';
import { Positions } from './Positions.jsx';
import { Recalls } from './Recalls.jsx';
import { Reports } from './Reports.jsx';
import { RoamingNames } from './RoamingNames.jsx';
import { Sanctions } from './Sanctions.jsx';
import { Subsidies } from './Subsidies.jsx';
import { Tolls } from './Tolls.jsx';

/** In the order of the menu. `name` is the page's section in the wording. */
export const PAGES = [
  { name: 'overview', path: '/', Page: Overview },
  { name: 'reports', path: '/reports', Page: Reports },
  { name: 'inbox', path: '/inbox', Page: Inbox },
  { name: 'fees', path: '/fees', Page: Fees },
  { name: 'tolls', path: '/tolls', Page: Tolls },
  { name: 'roaming', path: '/roaming', Page: RoamingNames },
  { name: 'subsidies', path: '/subsidies', Page: Subsidies },
  { name: 'recalls', path: '/recalls', Page: Recalls },
  { name: 'sanctions', path: '/sanctions', Page: Sanctions },
  { name: 'positions', path: '/positions', Page: Positions },
  { name: 'held', path: '/held', Page: Held },
  { name: 'feeds', path: '/data', Page: Feeds },
];
