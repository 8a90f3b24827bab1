import type { z } from 'zod/v3';

/** The schemas of one callable. The server parses `input` and the app parses `output`. */
interface CallableContract {
  input: z.ZodTypeAny;
  output: z.ZodTypeAny;
}

export type CallableContracts = Record<string, CallableContract>;
