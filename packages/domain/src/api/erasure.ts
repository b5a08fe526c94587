import { z } from 'zod';

export const erasureSchema = z.object({ id: z.uuid(), isErased: z.boolean() });
