import { textField } from '@city-guide/contract/common/fields';
import { z } from 'zod';
import { say } from '../../../platform/texts';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

const NOT_EMAIL = { error: () => say('signIn:fault.email') };
const NO_PASSWORD = { error: () => say('signIn:fault.noPassword') };

const email = z.string(NOT_EMAIL).trim().toLowerCase().max(254, NOT_EMAIL).pipe(z.email(NOT_EMAIL));
const anyPassword = z.string(NO_PASSWORD).max(MAX_PASSWORD_LENGTH, {
  error: () => say('signIn:fault.longPassword', { count: MAX_PASSWORD_LENGTH }),
});
const newPassword = anyPassword.min(MIN_PASSWORD_LENGTH, {
  error: () => say('signIn:fault.shortPassword', { count: MIN_PASSWORD_LENGTH }),
});

export const signInSchema = z.object({ email, password: anyPassword.min(1, NO_PASSWORD) });

export const signUpSchema = z.object({
  name: textField({ min: 2, max: 50 }),
  email,
  password: newPassword,
  terms: z.literal('on', { error: () => say('signIn:fault.terms') }),
});

export const forgotSchema = z.object({ email });

export const resetSchema = z.object({ password: newPassword });

export const deletionSchema = signInSchema.extend({
  sure: z.literal('on', { error: () => say('signIn:fault.unconfirmed') }),
});
