import { accessSync, constants } from 'node:fs';
import { z } from 'zod';

const readableFile = z.string().superRefine((path, context) => {
  try {
    accessSync(path, constants.R_OK);
  } catch {
    context.addIssue({ code: 'custom', message: `cannot read the file ${path}` });
  }
});

export const membersSettings = {
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
  MAIL_FROM: z.email('must be an email address').optional(),
  CONTACT_EMAIL: z.email('must be an email address').optional(),
  TERMS_FILE: readableFile.optional(),
  CONTACT_FILE: readableFile.optional(),
  CINEMA_SECRET: z
    .string()
    .regex(
      /^whsec_(?:[A-Za-z0-9+/]{4}){8,}(?:[A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/,
      'must be whsec_ and at least 24 random bytes in base64',
    )
    .optional(),
};
