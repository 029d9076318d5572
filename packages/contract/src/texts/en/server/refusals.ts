/** Why the API refused a request. */
export const refusals = {
  validation: 'Some fields need correcting.',
} as const;
