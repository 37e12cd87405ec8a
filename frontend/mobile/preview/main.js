import { AppRegistry } from 'react-native';
import { i18n } from '@/i18n';
import { name } from '../app.json';
import '../index';

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});
AppRegistry.runApplication(name, { rootTag: document.getElementById('phone') });
