import { AD_STATUSES, INTENTS, PRICE_TYPES } from '@city-guide/contract/board/states';
import type { AdPhoto } from '@city-guide/contract/board/views';
import type { City } from '@city-guide/contract/common/city';
import type { EmergencyNumber } from '@city-guide/contract/guide/emergency';
import type { Forecast } from '@city-guide/contract/guide/forecast';
import { z } from 'zod/v3';

// All that the device stores, checked when it is read. A faulty part falls back by itself, and leaves its
// neighbours whole. A new field needs a `catch` or `optional`, since earlier releases did not store it.
//
// This runs before the first screen, so it takes zod's v3 entry: 14 kB gzipped, where Metro makes 57 kB of
// `zod/mini`. The contract's schemas would bring all of zod, so `satisfies` ties the stored shapes to them.

type Reads<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

const soundItems = <Item extends z.ZodTypeAny>(item: Item) =>
  z
    .array(item.optional().catch(undefined))
    .catch([])
    .transform((items) => items.filter((each): each is z.output<Item> => each !== undefined));

const soundEntries = <Value extends z.ZodTypeAny>(value: Value) =>
  z
    .record(value.optional().catch(undefined))
    .catch({})
    .transform((entries): Record<string, z.output<Value>> =>
      Object.fromEntries(Object.entries(entries).filter(([, each]) => each !== undefined)),
    );

const city = z.object({
  name: z.string(),
  isSample: z.boolean(),
  centre: z.object({ lat: z.number(), lon: z.number() }),
  timeZone: z.string(),
  currency: z.string(),
  locale: z.string(),
  phoneRegion: z.string(),
  districts: z.array(z.string()).optional().catch(undefined),
  site: z
    .object({ name: z.string(), logo: z.object({ url: z.string(), aspectRatio: z.number() }).optional() })
    .optional(),
}) satisfies Reads<City>;

const forecast = z.object({
  updatedAt: z.string(),
  isSample: z.boolean(),
  days: z.array(
    z.object({
      date: z.string(),
      tempMin: z.number(),
      tempMax: z.number(),
      condition: z.string(),
      hourly: z.array(z.object({ time: z.string(), temp: z.number(), condition: z.string() })),
    }),
  ),
}) satisfies Reads<Forecast>;

const emergencyNumber = z.object({
  id: z.string(),
  service: z.string(),
  phone: z.string(),
  note: z.string(),
  order: z.number(),
}) satisfies Reads<EmergencyNumber>;

const numberSet = z.object({ numbers: z.array(emergencyNumber), takenAt: z.number() });

const adPhoto = z.object({ id: z.string(), url: z.string(), thumbUrl: z.string() }) satisfies Reads<AdPhoto>;

const typed = z.string().catch('');

/** The fields of an ad's form, exactly as typed. Features are joined by commas. */
const draftValues = z.object({
  intent: z.enum(INTENTS).catch('offer'),
  category: typed,
  subcategory: typed,
  title: typed,
  description: typed,
  price: typed,
  priceType: z.enum(PRICE_TYPES).catch('fixed'),
  phone: typed,
  vehicle: soundEntries(z.string()),
  attributes: soundEntries(z.string()),
});

/** See `Edit` in lib/forms. */
const replaced = z.record(z.array(z.string()).min(1));

const revision = z.number().optional().catch(undefined);

const draft = z.object({
  /** Also the idempotency key of its first save. */
  key: z.string(),
  /** The ad on the server that it continues or changes, as it was when the changes were made. */
  ad: z.object({ id: z.string(), status: z.enum(AD_STATUSES), revision, title: typed.optional() }).optional(),
  step: z.number().int().nonnegative().catch(0),
  /** Of a change to a posted ad, only the changed ones are stored. */
  values: draftValues,
  photos: soundItems(z.object({ key: z.string(), uploaded: adPhoto.optional().catch(undefined) })),
  /** Without it, every field counts as changed. */
  replaced: replaced.optional().catch(undefined),
  /** The first step's line, and the fields that were filled in from it. */
  line: z
    .object({ text: z.string(), filled: z.record(z.string()) })
    .optional()
    .catch(undefined),
  /** It was sent for review, and no answer came. */
  mayBePosted: z.boolean().optional().catch(undefined),
  updatedAt: z.number().catch(0),
});

/** The unsent changes of any other form. Release 0.1.0 stored the bare values, which all count as changed. */
const formDraft = z
  .object({ key: z.string().optional(), revision, fields: z.record(z.string()), replaced })
  .or(
    z.record(z.string().or(z.number().transform(String))).transform((fields) => ({
      key: undefined,
      revision: undefined,
      fields,
      replaced: Object.fromEntries(Object.keys(fields).map((name) => [name, ['']])),
    })),
  );

/** Reads what is missing, or is no object, as an empty one. */
const section = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.record(z.unknown()).catch({}).pipe(z.object(shape));

const personal = section({
  drafts: soundItems(draft),
  'form-drafts': soundEntries(formDraft),
  'recent-searches': soundItems(z.string()),
  'last-raised-notice': z.number().nullable().catch(null),
  'watched-ticket': z.string().optional().catch(undefined),
});

export const storedSchema = {
  draftValues,
  kept: section({
    /** Stays, whoever signs in or out. */
    device: section({
      city: city.optional().catch(undefined),
      'time-zone': z.string().optional().catch(undefined),
      forecast: forecast.optional().catch(undefined),
      'emergency-numbers': numberSet.catch({ numbers: [], takenAt: 0 }),
    }),
    /** Goes when its owner signs out or somebody else signs in. */
    member: personal,
    /** Stands in for `member` from the end of a sign-in until the next one. */
    guest: personal,
    ownerId: z.string().nullable().catch(null),
    ownerName: z.string().nullable().catch(null),
  }),
  /** The route parameters of the form that opened the camera. An edit with no changes yet is no draft, so its ad is named too. */
  pickingFor: z.object({ draft: z.string(), edit: z.string().optional() }).optional().catch(undefined),
  signInRequest: z
    .object({ state: z.string(), codeVerifier: z.string().optional() })
    .optional()
    .catch(undefined),
  /** The server's replies. `CACHE_VERSION` vouches for what is inside each. */
  cache: section({
    queries: soundEntries(
      z
        .object({
          status: z.literal('fulfilled'),
          endpointName: z.string(),
          fulfilledTimeStamp: z.number(),
          data: z.union([z.record(z.unknown()), z.array(z.unknown())]),
        })
        .passthrough(),
    ),
    provided: section({
      keys: soundEntries(
        soundItems(z.object({ type: z.string(), id: z.union([z.string(), z.number()]).optional() })),
      ),
    }),
  }),
};

export type Kept = z.output<typeof storedSchema.kept>;

/** The emergency numbers as the server had them at one time. */
export type NumberSet = z.output<typeof numberSet>;
