import { textField } from '@city-guide/contract/common/fields';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

const NOT_EMAIL = 'Enter an email address, such as name@example.com';
const NO_PASSWORD = 'Enter your password';

const email = z.string(NOT_EMAIL).trim().toLowerCase().max(254, NOT_EMAIL).pipe(z.email(NOT_EMAIL));
const anyPassword = z
  .string(NO_PASSWORD)
  .max(MAX_PASSWORD_LENGTH, `A password has at most ${MAX_PASSWORD_LENGTH} characters`);
const newPassword = anyPassword.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`);

export const signInSchema = z.object({ email, password: anyPassword.min(1, NO_PASSWORD) });

export const signUpSchema = z.object({
  name: textField({ min: 2, max: 50 }),
  email,
  password: newPassword,
  terms: z.literal('on', 'Accept the terms to make an account'),
});

export const forgotSchema = z.object({ email });

export const resetSchema = z.object({ password: newPassword });

export const deletionSchema = signInSchema.extend({ sure: z.literal('on', 'Tick the box to confirm') });
