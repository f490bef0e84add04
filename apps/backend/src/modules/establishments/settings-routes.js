import { LIMITS, establishmentSettingsField } from '@battigia/rules';
import { z } from 'zod';
import { id, idField, idParams, listField } from '../../http/shapes.js';
import { readUpload } from '../../http/upload.js';
import { addPhoto, orderPhotos, removePhoto } from './edit-photos.js';
import { NETWORK_STATUSES } from './network.js';
import { readSettings, saveSettings } from './settings.js';
import { establishment } from './shapes.js';

const settings = establishment.extend({
  photoIds: z.array(id),
  creditPercent: z.int32(),
  status: z.enum(NETWORK_STATUSES),
  payoutAccount: z.string().nullable(),
  spots: z.int32(),
  onlineSpots: z.int32(),
});

export async function settingsRoutes(app, { services }) {
  const schema = { params: idParams('establishmentId'), response: { 200: settings } };

  app.get('/establishments/:establishmentId/settings', {
    config: { audience: 'manager' },
    schema: { ...schema, summary: 'Read the settings and the state of the payout account' },
    handler: ({ staff }) => readSettings(services, staff),
  });

  app.put('/establishments/:establishmentId/settings', {
    config: { audience: 'owner' },
    schema: {
      ...schema,
      summary: 'Change details, season and credit percentage',
      body: establishmentSettingsField,
    },
    handler: ({ staff, body }) => saveSettings(services, staff, body),
  });

  app.post('/establishments/:establishmentId/photos', {
    config: { audience: 'owner' },
    schema: { ...schema, summary: 'Add a photo, sent as the multipart field "file"' },
    async handler(request) {
      await addPhoto(services, request.staff, await readUpload(request, LIMITS.photoBytes));
      return readSettings(services, request.staff);
    },
  });

  app.put('/establishments/:establishmentId/photos', {
    config: { audience: 'owner' },
    schema: {
      ...schema,
      summary: 'Put the photos in order',
      body: z.object({ photoIds: listField(idField, LIMITS.photosPerEstablishment, 'photos') }),
    },
    async handler({ staff, body }) {
      await orderPhotos(services, staff, body.photoIds);
      return readSettings(services, staff);
    },
  });

  app.delete('/establishments/:establishmentId/photos/:id', {
    config: { audience: 'owner' },
    schema: { ...schema, summary: 'Remove a photo', params: idParams('establishmentId', 'id') },
    async handler({ staff, params }) {
      await removePhoto(services, staff, params.id);
      return readSettings(services, staff);
    },
  });
}
