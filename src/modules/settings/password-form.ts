import { t } from 'i18next';
import { z } from 'zod';
import { LIMITS } from '../../api/limits';
import type { Schemas } from '../../api/request';

export function createPasswordFormSchema(): z.ZodType<Schemas['ChangePasswordInput']> {
  return z
    .object({
      currentPassword: z.string().min(1, t('settings.password.currentRequired')),
      newPassword: z
        .string()
        .min(
          LIMITS.passwordMinLength,
          t('common.form.tooShort', { limit: LIMITS.passwordMinLength }),
        )
        .max(LIMITS.passwordLength, t('common.form.tooLong', { limit: LIMITS.passwordLength })),
      repeatedPassword: z.string(),
    })
    .refine(({ newPassword, repeatedPassword }) => newPassword === repeatedPassword, {
      path: ['repeatedPassword'],
      error: t('settings.password.mismatch'),
    })
    .transform(({ currentPassword, newPassword }) => ({ currentPassword, newPassword }));
}
