import { useTranslation } from 'react-i18next';
import { chooseLanguage } from '../i18n/index.js';
import { Button } from './Button.jsx';

export function LanguageButton() {
  const { i18n } = useTranslation();
  const [other, name] =
    i18n.resolvedLanguage === 'ko' ? ['en', 'English'] : ['ko', '한국어'];
  return (
    <Button lang={other} onClick={() => chooseLanguage(other)}>
      {name}
    </Button>
  );
}
