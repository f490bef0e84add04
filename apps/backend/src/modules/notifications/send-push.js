import { DAY, MINUTE } from '@battigia/rules';
import { nextTry } from '../../retry-pace.js';
import { selectNotifications } from './inbox.js';
import { wordNotification } from './wording.js';

const LONGEST_PAUSE = 10 * MINUTE;
const NEWS_FOR = DAY;

function findWanted(services, id) {
  return selectNotifications(services)
    .innerJoin('profiles', 'profiles.id', 'notifications.userId')
    .innerJoin('sessions', 'sessions.tokenHash', 'profiles.pushSession')
    .select(['pushToken', 'pushPlatform', 'language'])
    .where('notifications.id', '=', id)
    .where('isRead', 'is', false)
    .where('notificationsEnabled', 'is', true)
    .where('pushToken', 'is not', null)
    .executeTakeFirst();
}

function messageOf(notification) {
  const { id, type, establishmentId, details } = notification;
  const { subscriptionId, orderId, dates } = details;
  return {
    token: notification.pushToken,
    platform: notification.pushPlatform,
    ...wordNotification(notification, notification.language),
    // Just enough to open the right screen, as a whole push may weigh only 4 KB.
    data: { id, type, establishmentId, subscriptionId, orderId, dates: dates?.slice(0, 1) },
  };
}

/** Pushes a notification while it is still news. `forgetToken` is told of a dead device. */
export async function sendPush(services, id, forgetToken) {
  const { db, clock, push } = services;
  const tryAt = (nextTryAt) =>
    db.updateTable('notifications').set({ nextTryAt }).where('id', '=', id).execute();

  const wanted = push && (await findWanted(services, id));
  if (!wanted || clock.now() - wanted.createdAt >= NEWS_FOR) return tryAt(null);

  try {
    const isAlive = await push.send(messageOf(wanted));
    if (!isAlive) await forgetToken(services, { pushToken: wanted.pushToken });
  } catch (error) {
    await tryAt(nextTry(clock.now(), { since: wanted.createdAt, longestPause: LONGEST_PAUSE }));
    throw error;
  }
  await tryAt(null);
}
