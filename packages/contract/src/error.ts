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
