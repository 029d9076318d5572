export const search = { within: '„{{q}}“ in {{scope}}' };
