import { randomBytes } from 'node:crypto';

/** A short id that cannot be guessed: 96 random bits. */
export const newId = () => randomBytes(12).toString('base64url');

export const isId = (text: string) => /^[\w-]{16}$/.test(text);
