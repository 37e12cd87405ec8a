import { useTranslation } from 'react-i18next';
import { http } from '../api/http.js';
import { setSession } from '../api/session.js';
import { Button } from '../components/Button.jsx';
import { LanguageButton } from '../components/LanguageButton.jsx';
import { Tag } from '../components/Tag.jsx';
import { forgetReplies } from '../hooks/useReply.js';
import { SideMenu } from './SideMenu.jsx';

// The tab forgets the token even if the server cannot be told.
async function signOut() {
  await Promise.allSettled([http.delete('/session')]);
  setSession(null);
  forgetReplies();
}

export function Frame({ name, session, children }) {
  const { t } = useTranslation();
  return (
    <div className="min-h-screen lg:flex">
      <SideMenu operator={session.name} />
      <main className="min-w-0 flex-1 bg-linear-to-br from-leaf/15 via-mist to-white p-4 lg:p-8">
        <div className="mx-auto max-w-7xl space-y-6">
          <header className="sheet flex flex-wrap items-center gap-3 rounded-3xl p-4 md:px-8 md:py-6">
            <div className="min-w-60 flex-1">
              <h1 className="text-2xl font-semibold">{t(`${name}.title`)}</h1>
              <p className="mt-1 text-sm text-ink-soft">{t(`${name}.about`)}</p>
            </div>
            {session.sample && <Tag tone="notice">{t('common.sample')}</Tag>}
            <LanguageButton />
            <Button onClick={signOut}>{t('signIn.signOut')}</Button>
          </header>
          {children}
        </div>
      </main>
    </div>
  );
}
