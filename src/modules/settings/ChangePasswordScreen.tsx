import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { LIMITS } from '../../api/limits';
import { changePassword } from '../../api/profile';
import { useAccount, useIsOnline } from '../../api/scope';
import { FormScreen } from '../../components/forms/FormScreen';
import { PasswordField } from '../../components/forms/PasswordField';
import { useForm } from '../../components/forms/useForm';
import { Notice } from '../../components/Notice';
import { showToast } from '../../hooks/toast';
import { createPasswordFormSchema } from './password-form';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const newPasswordRef = useRef<TextInput>(null);
  const repeatedPasswordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
    schema: createPasswordFormSchema(),
    onSubmit: async (passwords) => {
      await changePassword(account, passwords);
      showToast({ message: t('settings.password.changed') });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('settings.password.title')}
      submitLabel={t('settings.password.title')}
    >
      <Notice
        tone="info"
        message={isOnline ? t('settings.password.notice') : t('settings.password.offlineNotice')}
      />
      <PasswordField
        {...form.getTextProps('currentPassword')}
        label={t('settings.password.current')}
        autoFocus
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordRef.current?.focus()}
      />
      <PasswordField
        {...form.getTextProps('newPassword')}
        ref={newPasswordRef}
        label={t('settings.password.new')}
        hint={t('common.form.tooShort', { limit: LIMITS.passwordMinLength })}
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => repeatedPasswordRef.current?.focus()}
      />
      <PasswordField
        {...form.getTextProps('repeatedPassword')}
        ref={repeatedPasswordRef}
        label={t('settings.password.repeat')}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
