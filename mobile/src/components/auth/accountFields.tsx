import { mdiAccountOutline, mdiEmailOutline, mdiLockOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { FormField } from '../common';

interface Credentials {
  email: string;
  password: string;
}

interface Props<Values extends Credentials> {
  form: SchemaForm<Values, Values>;
}

/** E-mail and password, which end a form: Enter in the password submits it. */
export function CredentialFields<Values extends Credentials>({
  form,
  isNew,
}: Props<Values> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation('auth');
  const password = 'password' as Path<Values>;
  return (
    <>
      <FormField
        control={form.control}
        name={'email' as Path<Values>}
        label={t('fields.email')}
        icon={mdiEmailOutline}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.thenFocus(password)}
      />
      <FormField
        control={form.control}
        name={password}
        label={t('fields.password')}
        hint={isNew ? t('fields.passwordHint') : undefined}
        icon={mdiLockOutline}
        secureTextEntry
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </>
  );
}

export function NewAccountFields<Values extends Credentials & { displayName: string }>({
  form,
}: Props<Values>): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <>
      <FormField
        control={form.control}
        name={'displayName' as Path<Values>}
        label={t('fields.displayName')}
        icon={mdiAccountOutline}
        autoComplete="name"
        autoCapitalize="words"
        {...form.thenFocus('email' as Path<Values>)}
      />
      <CredentialFields form={form} isNew />
    </>
  );
}
