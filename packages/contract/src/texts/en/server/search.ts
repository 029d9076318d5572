export const search = {
  within: '“{{q}}” in {{scope}}',
} as const;
