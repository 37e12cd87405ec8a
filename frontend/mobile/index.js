import { AppRegistry } from 'react-native';
import { App } from '@/App';
import { scheduleBackgroundFetch } from '@/device/backgroundFetch';
import { startCrashReports } from '@/device/crashReports';
import { runBackgroundWork } from '@/services/runtime';
import { name } from './app.json';

startCrashReports();
scheduleBackgroundFetch(runBackgroundWork);
AppRegistry.registerComponent(name, () => App);
