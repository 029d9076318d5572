import type { z } from 'zod';
import type { City } from '../common/city';

/** Prices and phones are read as the city writes them, so some schemas are made for a city. */
export type InputSchema = z.ZodType | ((city: City) => z.ZodType);

export type Route = {
  summary: string;
  query?: InputSchema;
  headers?: z.ZodType;
  body?: InputSchema;
  /** Without one, the answer is 204. */
  reply?: z.ZodType;
  /** Answers 201. */
  creates?: true;
};

/** Routes by their method and their path under `API_PREFIX`. */
export type Routes = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Route>;

export const API_PREFIX = '/api/v1';
