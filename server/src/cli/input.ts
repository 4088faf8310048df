import { text } from 'node:stream/consumers';
import promptPassword from '@inquirer/password';
import { InvalidArgumentError, Option } from 'commander';
import type { z } from 'zod';
import { LIMITS } from '../limits.js';
import { emailSchema, newPasswordSchema } from '../modules/users/users.schemas.js';
import { OperatorError } from '../process.js';

/** Adapts a zod schema to commander's option parser. */
export function createOptionParser<Value>(schema: z.ZodType<Value>): (value: string) => Value {
  return (value) => {
    const result = schema.safeParse(value);
    if (!result.success) {
      throw new InvalidArgumentError(result.error.issues.map((issue) => issue.message).join('; '));
    }
    return result.data;
  };
}

export function createEmailOption(): Option {
  return new Option('--email <email>', 'sign-in e-mail address')
    .argParser(createOptionParser(emailSchema))
    .makeOptionMandatory();
}

/** Prompts for a password on a terminal, and otherwise reads it from standard input. */
export async function readNewPassword(): Promise<string> {
  const password = process.stdin.isTTY
    ? await promptPassword({ message: 'Password:', mask: true })
    : (await text(process.stdin)).replace(/\r?\n$/, '');
  if (!newPasswordSchema.safeParse(password).success) {
    throw new OperatorError(
      `The password must have ${LIMITS.passwordMinLength} to ${LIMITS.passwordLength} characters`,
    );
  }
  return password;
}
