// What the live feed says, and to whom. A cue only tells a client to fetch again, so it carries
// no names or amounts, and losing one loses nothing.

export const CHANNEL = 'battigia_live';

export const topics = {
  user: (userId) => `user:${userId}`,
  beach: (establishmentId) => `beach:${establishmentId}`,
  staff: (establishmentId) => `staff:${establishmentId}`,
};

/** Never reaches a client: it has the account's open connections checked again. */
export const ACCESS_CHANGED = 'access_changed';

function tellUser({ announce }, userId, message) {
  if (userId) announce({ topic: topics.user(userId), message });
}

export const cueAccess = (services, userId) => tellUser(services, userId, { type: ACCESS_CHANGED });

export const cueNotification = (services, { id, userId }) =>
  tellUser(services, userId, { type: 'notification', notificationId: id });

export const cueOrder = (services, { orderId, userId }) =>
  tellUser(services, userId, { type: 'order_changed', orderId });

/** What is free, or its price, has changed. Without a date, any date may have. */
export function cuePlan({ announce }, { establishmentId, date }) {
  const message = { type: 'plan_changed', establishmentId, date };
  announce({ topic: topics.beach(establishmentId), message });
}

/** Something that only staff see has changed, such as an arrival. */
export function cueDesk({ announce }, { establishmentId, date }) {
  const message = { type: 'desk_changed', establishmentId, date };
  announce({ topic: topics.staff(establishmentId), message });
}

/** These bookings have taken or left their spots. */
export function cueBookings(services, bookings) {
  for (const booking of bookings) {
    cuePlan(services, booking);
    cueOrder(services, booking);
  }
}

/** A subscription's status, days or credit have changed. */
export function cueSubscription(services, { id, userId, establishmentId }) {
  const message = { type: 'subscription_changed', subscriptionId: id, establishmentId };
  tellUser(services, userId, message);
  services.announce({ topic: topics.staff(establishmentId), message });
}
