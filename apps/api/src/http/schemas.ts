import { errorReplySchema } from '@fleet/domain';
import { z } from 'zod';

export const idParams = z.object({ id: z.uuid() });

/** The replies of a route: this body with a 200, or an error. */
export function replies<Body extends z.ZodType>(
  body: Body,
): { 200: Body; default: typeof errorReplySchema } {
  return { 200: body, default: errorReplySchema };
}
