export const REFUND_TONES = {
  owed: 'sun',
  pending: 'sea',
  deferred: 'sun',
  done: 'ok',
  failed: 'danger',
};
