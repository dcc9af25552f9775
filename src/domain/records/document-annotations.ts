import { z } from 'zod';

import { dateSchema, fileIdSchema, idSchema, timestampSchema } from './fields';

/*
 * The mutable facts about a finalised document. Each is its own record, with the document's id,
 * so that changes to different facts on two phones both survive a sync.
 */

/** Exists while the document counts as sent. */
export const dispatchSchema = z.object({
  id: idSchema,
  date: dateSchema,
  channel: z.enum(['share', 'email']),
  createdAt: timestampSchema,
});
export type Dispatch = z.infer<typeof dispatchSchema>;

export const estimateDecisionSchema = z.object({
  id: idSchema,
  date: dateSchema,
  outcome: z.enum(['accepted', 'rejected']),
  createdAt: timestampSchema,
});
export type EstimateDecision = z.infer<typeof estimateDecisionSchema>;

export const documentPdfSchema = z.object({ id: idSchema, fileId: fileIdSchema });
