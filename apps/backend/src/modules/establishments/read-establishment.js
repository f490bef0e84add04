import { sql } from 'kysely';
import { found } from '../../refusal.js';
import { today } from './offers.js';
import { withPhotoUrls } from './photos.js';

/** Until establishment `e` is approved, only its own staff can see it. */
const visibleTo = (userId) => sql`(
  e.active
  or exists (select from manager_roles m where m.user_id = ${userId} and m.establishment_id = e.id)
)`;

/** Establishment `e` as orders and subscriptions carry it. */
export const summaryJson = sql`json_build_object(
  'id', e.id, 'name', e.name, 'town', e.town, 'address', e.address, 'phone', e.phone,
  'lat', e.lat, 'lng', e.lng, 'timeZone', e.time_zone, 'photos', e.photos
)`;

export async function readEstablishment(services, userId, establishmentId) {
  const { rows } = await sql`
    select e.id, e.name, e.town, e.address, e.lat, e.lng, e.time_zone, e.photos,
      e.description, e.phone, e.opening_hours, e.amenities,
      e.season_start, e.season_end, ${today(services.clock.now())} as today
    from establishments e
    where e.id = ${establishmentId} and ${visibleTo(userId)}
  `.execute(services.db);
  return withPhotoUrls(services, found(rows[0], 'establishment'));
}
