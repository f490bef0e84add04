import { newestFirst } from '../../db/pages.js';
import { wordNotification } from './wording.js';

export function selectNotifications({ db }) {
  return db
    .selectFrom('notifications')
    .innerJoin('establishments', 'establishments.id', 'notifications.establishmentId')
    .select([
      'notifications.id',
      'type',
      'details',
      'isRead',
      'notifications.createdAt',
      'establishmentId',
      'name as establishmentName',
    ]);
}

export async function listNotifications(services, userId, { language, ...page }) {
  const own = selectNotifications(services).where('userId', '=', userId);
  const { items, nextCursor } = await newestFirst(own, 'notifications', page);
  const { unread } = await services.db
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll().as('unread'))
    .where('userId', '=', userId)
    .where('isRead', 'is', false)
    .executeTakeFirstOrThrow();

  const present = (item) => ({ ...item.details, ...item, ...wordNotification(item, language) });
  return { items: items.map(present), nextCursor, unread };
}

function markingRead({ db }, userId) {
  return db
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where('isRead', 'is', false);
}

export async function markOneRead(services, userId, id) {
  await markingRead(services, userId).where('id', '=', id).execute();
}

/** Marks that notification and all before it, so that one which has just arrived stays unread. */
export async function markRead(services, userId, newestId) {
  await markingRead(services, userId)
    .where('seq', '<=', (eb) =>
      eb
        .selectFrom('notifications as newest')
        .select('newest.seq')
        .where('newest.id', '=', newestId),
    )
    .execute();
}
