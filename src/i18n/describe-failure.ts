import { t } from 'i18next';
import { getFailure, type Failure } from '../utils/app-error';
import { errors } from './en/errors';

function isKnownCode(code: string): code is keyof typeof errors {
  return code in errors;
}

/** Words a failure for users. A code from a newer server gets the general message. */
export function describeFailure({ code, details }: Failure): string {
  return t(`errors.${isKnownCode(code) ? code : 'unexpected_error'}`, { replace: details });
}

export function describeError(error: unknown): string {
  return describeFailure(getFailure(error));
}
