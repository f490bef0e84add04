import { LANGUAGES } from '@battigia/rules';
import { z } from 'zod';
import { id } from '../../http/shapes.js';

export const profile = z.object({
  id,
  email: z.string(),
  phone: z.string().nullable(),
  displayName: z.string(),
  needsName: z.boolean().describe('True until the user has chosen a display name'),
  language: z.enum(LANGUAGES),
  notificationsEnabled: z.boolean().describe('When false, notifications reach only the inbox'),
  isOperator: z.boolean(),
  roles: z.array(
    z.object({ establishmentId: id, establishmentName: z.string(), role: z.string() }),
  ),
});
