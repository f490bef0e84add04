export const REFUND_TONES = { pending: 'sea', deferred: 'sun', done: 'ok', failed: 'danger' };
