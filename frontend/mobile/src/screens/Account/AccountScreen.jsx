import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Text, useTheme } from 'react-native-paper';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import { Segments } from '@/components/common/Segments';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useAccount } from '@/hooks/useAccount';
import { useUnreadCount } from '@/hooks/useAlerts';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { CredentialsForm } from './CredentialsForm';

/** `text`, and what leaving the account does to unread alerts. */
function useWithUnreadWarning(text) {
  const { t } = useTranslation();
  const count = useUnreadCount();
  return count > 0 ? `${text} ${t('account.unreadErased', { count })}` : text;
}

function ExpiredNotice({ isAccount, isDeleted }) {
  const { t } = useTranslation();
  const ofAccount = useWithUnreadWarning(
    t(isDeleted ? 'account.deleted' : 'account.expiredAccount'),
  );
  return (
    <Notice
      icon="account-alert-outline"
      text={isAccount ? ofAccount : t('account.expired')}
    />
  );
}

/** A button that asks first. `name` is signOut, deleteAccount or deleteGuest. */
function Departure({ name, destructive, busy, onConfirm }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [asking, setAsking] = useState(false);
  const text = useWithUnreadWarning(t(`account.confirm.${name}.text`));
  return (
    <>
      <ActionButton
        mode={destructive ? 'text' : 'outlined'}
        textColor={destructive ? colors.error : undefined}
        disabled={busy}
        onPress={() => setAsking(true)}
      >
        {t(`account.${name}`)}
      </ActionButton>
      <ConfirmDialog
        visible={asking}
        destructive={destructive}
        title={t(`account.confirm.${name}.title`)}
        text={text}
        confirmLabel={t(destructive ? 'common.delete' : 'account.signOut')}
        onConfirm={() => {
          setAsking(false);
          onConfirm();
        }}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const session = useSession();
  // The session changes some time before the screen leaves. The next one's buttons must not show meanwhile.
  const [leftFrom, setLeftFrom] = useState(null);
  const { user, expired, userDeleted } = leftFrom ?? session;
  const account = useAccount();
  const [purpose, setPurpose] = useState('createAccount');

  async function perform(action, credentials) {
    setLeftFrom(session);
    try {
      await account[action](credentials);
    } catch (failure) {
      setLeftFrom(null);
      if (failure.code !== 'hasAccount') throw failure;
      toast(t('account.madeEarlier'));
      return;
    }
    toast(
      t(
        `account.done.${credentials || action !== 'signIn' ? action : 'asGuest'}`,
      ),
    );
    if (navigation.isFocused()) navigation.goBack();
    else setLeftFrom(null);
  }
  const attempt = action => () =>
    perform(action).catch(({ message }) => toast(message));

  const busy = Boolean(leftFrom);

  if (expired)
    return (
      <ScreenFrame>
        <ExpiredNotice
          isAccount={Boolean(user.email)}
          isDeleted={userDeleted}
        />
        <CredentialsForm
          purpose="signIn"
          email={(!userDeleted && user.email) || ''}
          onSubmit={credentials => perform('signIn', credentials)}
        />
        <ActionButton mode="outlined" onPress={attempt('signIn')}>
          {t('account.continueAsGuest')}
        </ActionButton>
      </ScreenFrame>
    );
  if (user?.email)
    return (
      <ScreenFrame>
        <Caption>{t('account.signedInAs')}</Caption>
        <Text variant="titleLarge">{user.email}</Text>
        <Departure busy={busy} name="signOut" onConfirm={attempt('signOut')} />
        <Departure
          busy={busy}
          destructive
          name="deleteAccount"
          onConfirm={attempt('deleteAccount')}
        />
      </ScreenFrame>
    );
  return (
    <ScreenFrame>
      <Caption>{t('account.guestHint')}</Caption>
      <Segments
        options={['createAccount', 'signIn'].map(value => ({
          value,
          label: t(`account.purposes.${value}`),
        }))}
        value={purpose}
        onChange={setPurpose}
      />
      <CredentialsForm
        purpose={purpose}
        onSubmit={credentials => perform(purpose, credentials)}
      />
      <Divider />
      <Departure
        busy={busy}
        destructive
        name="deleteGuest"
        onConfirm={attempt('deleteAccount')}
      />
    </ScreenFrame>
  );
}
