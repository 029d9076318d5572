// Whole languages, for the server and for builds. The app takes only its own English, and the rest from the server.
import { german } from './de/all';
import { appTexts } from './en/app';
import { permissions } from './en/app/permissions';
import { serverTexts } from './en/server';
import { sharedTexts } from './en/shared';
import type { Texts } from './translator';

const FOR_APP = { ...sharedTexts, ...appTexts, permissions };

export const english = { ...FOR_APP, ...serverTexts };

export const TRANSLATIONS: Partial<Record<string, Texts>> = { de: german };

/** What ships for a locale's language, beside English. */
export const shippedTexts = (locale: string): Texts => TRANSLATIONS[new Intl.Locale(locale).language] ?? {};

export const partForApp = (texts: Texts): Texts =>
  Object.fromEntries(Object.entries(texts).filter(([namespace]) => namespace in FOR_APP));
