export const DAY_LOOKS = {
  own: { ground: 'seaSoft', ink: 'deep', icon: 'umbrella-beach-outline' },
  released: { ground: 'sun', ink: 'deep', icon: 'tag-outline' },
  resold: { ground: 'ok', ink: 'white', icon: 'currency-eur' },
  locked: { ground: 'muteSoft', ink: 'mute', icon: 'lock-outline' },
};

export function lookOfDay({ state, lockReason, isOnSale, isInPeriod }) {
  const look = DAY_LOOKS[state];
  if (isInPeriod && !lockReason) return { ...look, ground: 'sea', ink: 'white' };
  if (lockReason === 'being_paid') return { ...look, icon: 'timer-sand' };
  if (state === 'locked' && isOnSale) return { ...look, ground: 'sunSoft', ink: 'sunInk' };
  return look;
}
