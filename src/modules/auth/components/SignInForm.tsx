import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { z } from 'zod';
import type { Schemas } from '../../../api/request';
import { Button } from '../../../components/Button';
import { PasswordField } from '../../../components/forms/PasswordField';
import { TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../components/forms/useForm';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useSession, useSessionManager } from '../../../contexts/session';
import { sizes, spacing } from '../../../theme';
import { AppError } from '../../../utils/app-error';
import { CompanyServerSheet } from './CompanyServerSheet';

export function SignInForm({
  storedServerUrl,
}: {
  storedServerUrl: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const expiredSession = useSession();
  const passwordRef = useRef<TextInput>(null);
  const [companyServerUrl, setCompanyServerUrl] = useState(storedServerUrl);
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);

  async function handleSubmit(credentials: Schemas['LoginInput']): Promise<void> {
    const serverUrl = companyServerUrl ?? sessionManager.options.defaultServerUrl;
    if (!serverUrl) {
      setIsServerSheetOpen(true);
      throw new AppError({
        code: 'server_address_missing',
        message: 'EXPO_PUBLIC_API_URL is unset and no company server is stored',
      });
    }
    await sessionManager.signIn(serverUrl, credentials);
  }

  const form = useForm({
    initialValues: { email: expiredSession?.user.email ?? '', password: '' },
    schema: z.object({
      email: z
        .string()
        .trim()
        .regex(/^[^\s@]+@[^\s@]+$/, t('auth.emailInvalid')),
      password: z.string().min(1, t('auth.passwordRequired')),
    }),
    onSubmit: handleSubmit,
  });

  return (
    <>
      <Text role="heading" variant="title">
        {t('auth.signIn')}
      </Text>
      {expiredSession && <Notice tone="info" message={t('auth.sessionExpired')} />}
      <TextField
        {...form.getTextProps('email')}
        label={t('auth.email')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        {...form.getTextProps('password')}
        ref={passwordRef}
        label={t('auth.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      {form.submitError !== undefined && <Notice tone="danger" message={form.submitError} />}
      <Button
        label={t('auth.signIn')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
        style={styles.submit}
      />
      <Text variant="caption" color="textMuted" isCentered>
        {t('auth.accountHint')}
      </Text>
      <Touchable onPress={() => setIsServerSheetOpen(true)} style={styles.serverLink}>
        <Text variant="caption" weight="medium" color="accent" isCentered>
          {companyServerUrl
            ? t('auth.server.current', { address: companyServerUrl })
            : t('auth.server.open')}
        </Text>
      </Touchable>
      {isServerSheetOpen && (
        <CompanyServerSheet
          companyServerUrl={companyServerUrl}
          onChange={setCompanyServerUrl}
          onClose={() => setIsServerSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.sm },
  serverLink: { minHeight: sizes.touchTarget, justifyContent: 'center', marginTop: 'auto' },
});
