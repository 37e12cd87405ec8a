import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';
import { accountSchema } from '#rules';
import { ActionButton } from '@/components/common/ActionButton';
import { FieldProblem } from '@/components/common/FieldProblem';
import { FormField } from '@/components/common/FormField';
import { useSchemaForm } from '@/hooks/useSchemaForm';

/** Email and password for `purpose`: signIn or createAccount. A refusal shows at its field. */
export function CredentialsForm({ purpose, email = '', onSubmit }) {
  const { t } = useTranslation();
  const [showsPassword, setShowsPassword] = useState(false);
  const {
    control,
    handleSubmit,
    setError,
    formState: { errors, isSubmitting },
  } = useSchemaForm(accountSchema, { email, password: '' });
  const submit = handleSubmit(credentials =>
    onSubmit(credentials).catch(({ field, message }) =>
      setError(field in credentials ? field : 'root', { message }),
    ),
  );
  const isNew = purpose === 'createAccount';
  return (
    <>
      <FormField
        control={control}
        name="email"
        label={t('account.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="password"
        label={t('account.password')}
        hint={isNew && t('account.passwordHint')}
        secureTextEntry={!showsPassword}
        autoCapitalize="none"
        autoComplete={isNew ? 'new-password' : 'current-password'}
        onSubmitEditing={submit}
        right={
          <TextInput.Icon
            icon={showsPassword ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={t(
              showsPassword ? 'account.hidePassword' : 'account.showPassword',
            )}
            onPress={() => setShowsPassword(!showsPassword)}
          />
        }
      />
      <FieldProblem error={errors.root} padding="none" />
      <ActionButton
        loading={isSubmitting}
        disabled={isSubmitting}
        onPress={submit}
      >
        {t(`account.${purpose}`)}
      </ActionButton>
    </>
  );
}
