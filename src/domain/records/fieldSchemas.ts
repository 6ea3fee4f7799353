import { z } from 'zod';

/** A record id or a content id. Content ids are not checked against the catalog. */
export const idSchema = z.string().min(1);

/** A local calendar date, 'yyyy-MM-dd'. */
export const dateKeySchema = z.iso.date();

/** An instant, as `Date.toISOString()` prints it. */
export const timestampSchema = z.iso.datetime({ offset: true });
