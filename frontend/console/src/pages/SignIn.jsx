import { useTranslation } from 'react-i18next';
import { operatorSignInSchema } from '#rules';
import { http } from '../api/http.js';
import { setSession } from '../api/session.js';
import { Button } from '../components/Button.jsx';
import { Dialog } from '../components/Dialog.jsx';
import { Field } from '../components/Field.jsx';
import { Form } from '../components/Form.jsx';
import { LanguageButton } from '../components/LanguageButton.jsx';
import { reloadReplies } from '../hooks/useReply.js';

async function signIn(credentials) {
  setSession(await http.post('/session', credentials));
  reloadReplies();
}

/** `over` is a session that has run out: the form then covers the page, so nothing typed there is lost. */
export function SignIn({ over }) {
  const { t } = useTranslation();
  const form = (
    <Form
      schema={operatorSignInSchema}
      values={{ name: over?.name ?? '', password: '' }}
      onSubmit={signIn}
      buttons={({ isSubmitting }) => (
        <Button
          type="submit"
          look="solid"
          className="w-full"
          disabled={isSubmitting}
        >
          {t('signIn.submit')}
        </Button>
      )}
    >
      <Field
        name="name"
        label={t('signIn.name')}
        autoComplete="username"
        autoCapitalize="none"
      />
      <Field name="password" type="password" autoComplete="current-password" />
    </Form>
  );
  if (over) return <Dialog title={t('signIn.expired')}>{form}</Dialog>;
  return (
    <main className="grid min-h-screen place-content-center justify-items-center gap-4 p-4">
      <div className="sheet w-[min(24rem,calc(100vw-2rem))] space-y-6 p-8">
        <h1 className="text-center text-2xl font-semibold">
          EvFuel {t('common.console')}
        </h1>
        {form}
        <p className="text-xs text-ink-soft">
          {t('signIn.howTo')}{' '}
          <code className="whitespace-nowrap">evfuel operator NAME</code>
        </p>
      </div>
      <LanguageButton />
    </main>
  );
}
