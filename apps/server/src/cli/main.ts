#!/usr/bin/env node
import { OperatorError } from '../platform/problem';
import { readSettings } from '../platform/settings';
import { serve } from './serve';

try {
  await serve(readSettings(process.argv[2] === 'demo' ? 'demo' : 'start', process.env));
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
