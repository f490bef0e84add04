import { ROLES, emailField } from '@battigia/rules';
import { z } from 'zod';
import { languageOf } from '../../http/request-language.js';
import {
  id,
  idParams,
  instant,
  noContent,
  pageOf,
  pageQuery,
  wholeList,
} from '../../http/shapes.js';
import { listChanges } from './change-log.js';
import { grantRole, listStaff, removeRole } from './staff.js';

const staffList = pageOf(z.object({ userId: id, email: z.string(), role: z.enum(ROLES) }));

const change = z.object({
  id,
  action: z.string(),
  actorName: z.string().nullable(),
  subjectId: id.nullable(),
  subjectEmail: z.string().nullable().describe('Whose role was changed'),
  details: z.looseObject({}),
  createdAt: instant,
});

export async function teamRoutes(app, { services }) {
  const params = idParams('establishmentId');

  app.get('/establishments/:establishmentId/staff', {
    config: { audience: 'owner' },
    schema: { summary: 'List the staff', params, response: { 200: staffList } },
    handler: ({ staff }) => listStaff(services, staff.establishmentId).then(wholeList),
  });

  app.put('/establishments/:establishmentId/staff', {
    config: { audience: 'owner' },
    schema: {
      summary: 'Grant or change a role by e-mail address',
      params,
      body: z.object({ email: emailField, role: z.enum(ROLES) }),
      response: { 200: staffList },
    },
    handler: (request) =>
      grantRole(services, request.staff, { ...request.body, language: languageOf(request) }).then(
        wholeList,
      ),
  });

  app.delete('/establishments/:establishmentId/staff/:userId', {
    config: { audience: 'staff' },
    schema: {
      summary: 'Leave the staff or, as an owner, remove someone',
      params: idParams('establishmentId', 'userId'),
      response: { 204: noContent },
    },
    async handler({ staff, params: { userId } }, reply) {
      await removeRole(services, staff, userId);
      reply.status(204);
    },
  });

  app.get('/establishments/:establishmentId/changes', {
    config: { audience: 'owner' },
    schema: {
      summary: 'List who changed what, newest first',
      params,
      querystring: pageQuery,
      response: { 200: pageOf(change) },
    },
    handler: ({ staff, query }) => listChanges(services, staff.establishmentId, query),
  });
}
