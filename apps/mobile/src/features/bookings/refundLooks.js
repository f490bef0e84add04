export const REFUND_LOOKS = {
  pending: { tone: 'sea', icon: 'progress-clock' },
  deferred: { tone: 'sea', icon: 'calendar-clock-outline' },
  done: { tone: 'ok', icon: 'credit-card-refund-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};
