// From the least to the most trusted. Each may do all that the one before it may.
export const ROLES = ['staff', 'manager', 'owner'];

export function hasRole(role, lowestRole) {
  return ROLES.indexOf(role) >= ROLES.indexOf(lowestRole);
}
