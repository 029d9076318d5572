export const mail = {
  reset: {
    subject: 'Choose a new password',
    body: `Open this link within an hour to choose a new password for your {{site}} account:

{{link}}

If you did not ask for it, ignore this message. Your password stays as it is.`,
  },
} as const;
