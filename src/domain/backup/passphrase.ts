import { z } from 'zod';

/** Whoever obtains the file can guess offline, so length is the only protection. */
export const MIN_PASSPHRASE_LENGTH = 10;

export const newPassphraseSchema = z
  .object({
    passphrase: z
      .string()
      .refine(
        (text) => text.trim().length >= MIN_PASSPHRASE_LENGTH,
        `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`,
      ),
    confirmation: z.string(),
  })
  .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
    path: ['confirmation'],
    message: 'The two passphrases are different.',
  });

export const existingPassphraseSchema = z.object({
  passphrase: z.string().min(1, 'Enter the passphrase of this backup.'),
});
