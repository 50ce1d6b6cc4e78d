import { z } from 'zod';

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string().describe('Fit to show'),
    fields: z.record(z.string(), z.string()).optional().describe('A message per wrong input, by its path'),
    details: z.unknown().optional(),
  })
  .meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorSchema>;

/** The `details` of a 404 for a record of hers that was deleted, or for a contact who was merged into another. */
export const goneDetailsSchema = z.object({ mergedInto: z.object({ id: z.string(), name: z.string() }).nullable() });
export type GoneDetails = z.infer<typeof goneDetailsSchema>;
