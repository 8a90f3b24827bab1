import { z } from 'zod/v3';

import { LIMITS } from '../limits';

/** Safe as one segment of a Firestore path, a storage key or a file name. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** Epoch milliseconds. */
export const instantSchema = z.number().int().nonnegative().max(Date.UTC(9999, 0));

/** A calendar date in Türkiye, as `YYYY-MM-DD`. */
export const dateSchema = z.string().date();

export const countSchema = z.number().int().nonnegative();

/** Integer kuruş. */
export const amountMinorSchema = z.number().int().positive().safe();

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const nameSchema = z.string().trim().min(1).max(LIMITS.nameLength);
export const noteSchema = z.string().trim().min(1).max(LIMITS.noteLength);

/** The input of a callable that takes no parameters. */
export const emptyInputSchema = z.object({});
