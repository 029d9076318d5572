import { z } from 'zod';

/** A `Date` in the server's handlers, and an ISO time in UTC on the wire, which is the side that `z.input` gives. */
export const momentSchema = z.codec(z.iso.datetime(), z.date(), {
  decode: (text) => new Date(text),
  encode: (date) => date.toISOString(),
});
