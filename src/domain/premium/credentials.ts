import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PASSWORD_LENGTH = 128;

export interface Credentials {
  email: string;
  password: string;
}

export type AccountAction = 'signUp' | 'signIn' | 'resetPassword';

const emailSchema = z.string().trim().pipe(z.email('Enter your e-mail address.'));

const currentPasswordSchema = z.string().min(1, 'Enter your password.');

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

export const CREDENTIALS_SCHEMAS: Record<AccountAction, z.ZodType<Credentials, Credentials>> = {
  signUp: z.object({ email: emailSchema, password: newPasswordSchema }),
  signIn: z.object({ email: emailSchema, password: currentPasswordSchema }),
  resetPassword: z.object({ email: emailSchema, password: z.string() }),
};

export const accountDeletionSchema = z.object({ password: currentPasswordSchema });
