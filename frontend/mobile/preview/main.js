import { AppRegistry, BackHandler } from 'react-native';
import { i18n } from '@/i18n';
import { name } from '../app.json';
import '../index';

// A browser has no back key. react-native-modal listens for one, which react-native-web logs as an error.
BackHandler.addEventListener = () => ({ remove() {} });

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});
AppRegistry.runApplication(name, { rootTag: document.getElementById('phone') });
