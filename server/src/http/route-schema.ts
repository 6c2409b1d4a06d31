import * as z from 'zod';
import { ERROR_RESPONSES } from './errors';

export const answers = <Schema extends z.core.$ZodType>(schema: Schema): { 200: Schema } => ({
  200: schema,
  ...ERROR_RESPONSES,
});

export const NO_CONTENT = { 204: z.undefined().describe('Done'), ...ERROR_RESPONSES };
