import { OnboardingScreen } from '@/screens/Onboarding/OnboardingScreen';
import { RegionScreen } from '@/screens/Region/RegionScreen';
import { VehicleFormScreen } from '@/screens/Vehicles/VehicleFormScreen';
import { FiltersScreen } from '@/screens/Home/FiltersScreen';
import { StationDetailScreen } from '@/screens/Station/StationDetailScreen';
import { FavoriteFormScreen } from '@/screens/Favorites/FavoriteFormScreen';
import { ReportScreen } from '@/screens/Report/ReportScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { ChargingCardScreen } from '@/screens/Settings/ChargingCardScreen';
import { AccountScreen } from '@/screens/Account/AccountScreen';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { FavoritesScreen } from '@/screens/Favorites/FavoritesScreen';
import { MoreScreen } from '@/screens/More/MoreScreen';
import { SubsidyScreen } from '@/screens/Subsidy/SubsidyScreen';
import { SubsidyModelScreen } from '@/screens/Subsidy/SubsidyModelScreen';
import { RecallsScreen } from '@/screens/Recalls/RecallsScreen';
import { InboxScreen } from '@/screens/Inbox/InboxScreen';
import { InboxItemScreen } from '@/screens/Inbox/InboxItemScreen';
import { NotificationCenterScreen } from '@/screens/Alerts/NotificationCenterScreen';
import { AlertSettingsScreen } from '@/screens/Alerts/AlertSettingsScreen';
import { GuidanceWatchScreen } from '@/screens/GuidanceWatch/GuidanceWatchScreen';
import { PlanResultScreen } from '@/screens/PlanResult/PlanResultScreen';
import { MapPointScreen } from '@/screens/RoutePlan/MapPointScreen';
import { PlacePickerScreen } from '@/screens/RoutePlan/PlacePickerScreen';
import { PlanLimitsScreen } from '@/screens/RoutePlan/PlanLimitsScreen';
import { RoutePlanScreen } from '@/screens/RoutePlan/RoutePlanScreen';
import { StayScreen } from '@/screens/RoutePlan/StayScreen';
import { TripOptionsScreen } from '@/screens/RoutePlan/TripOptionsScreen';

/** `title` is an i18n key. A tab has a header only if it asks for one; a stack screen unless it declines. */
export const TABS = [
  {
    name: 'Home',
    component: HomeScreen,
    title: 'home.title',
    icon: 'map-outline',
  },
  {
    name: 'RoutePlan',
    component: RoutePlanScreen,
    title: 'plan.title',
    icon: 'map-marker-path',
  },
  {
    name: 'Favorites',
    component: FavoritesScreen,
    title: 'favorites.title',
    icon: 'star-outline',
    header: true,
  },
  {
    name: 'More',
    component: MoreScreen,
    title: 'more.title',
    icon: 'menu',
    header: true,
  },
];

export const STACK_SCREENS = [
  { name: 'Onboarding', component: OnboardingScreen, header: false },
  { name: 'Region', component: RegionScreen, title: 'region.title' },
  { name: 'VehicleForm', component: VehicleFormScreen, title: 'vehicles.add' },
  { name: 'Filters', component: FiltersScreen, title: 'filters.title' },
  {
    name: 'StationDetail',
    component: StationDetailScreen,
    title: 'station.title',
    getId: ({ params }) => params.stationId,
  },
  {
    name: 'FavoriteForm',
    component: FavoriteFormScreen,
    title: 'favorites.formTitle',
  },
  { name: 'Report', component: ReportScreen, title: 'report.title' },
  { name: 'Settings', component: SettingsScreen, title: 'settings.title' },
  {
    name: 'ChargingCard',
    component: ChargingCardScreen,
    title: 'settings.card',
  },
  { name: 'Account', component: AccountScreen, title: 'account.title' },
  { name: 'Subsidy', component: SubsidyScreen, title: 'subsidy.title' },
  {
    name: 'SubsidyModel',
    component: SubsidyModelScreen,
    title: 'subsidy.model',
  },
  { name: 'Recalls', component: RecallsScreen, title: 'recalls.title' },
  { name: 'Inbox', component: InboxScreen, title: 'inbox.title' },
  { name: 'InboxItem', component: InboxItemScreen, title: 'inbox.title' },
  {
    name: 'NotificationCenter',
    component: NotificationCenterScreen,
    title: 'alerts.centerTitle',
  },
  {
    name: 'AlertSettings',
    component: AlertSettingsScreen,
    title: 'alerts.settingsTitle',
  },
  { name: 'PlacePicker', component: PlacePickerScreen },
  { name: 'MapPoint', component: MapPointScreen, title: 'plan.picker.onMap' },
  { name: 'Stay', component: StayScreen },
  { name: 'PlanResult', component: PlanResultScreen },
  {
    name: 'GuidanceWatch',
    component: GuidanceWatchScreen,
    title: 'watch.title',
  },
  {
    name: 'PlanLimits',
    component: PlanLimitsScreen,
    title: 'plan.limits.title',
  },
  {
    name: 'TripOptions',
    component: TripOptionsScreen,
    title: 'plan.options.title',
  },
];
