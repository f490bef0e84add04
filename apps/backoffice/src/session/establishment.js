import { useProfile } from '@battigia/app-kit';
import { useParams } from 'react-router';
import { stored } from './stored';

// The establishment whose page is open, with the user's `role` there and its running `today`.
export {
  WorkplaceContext as EstablishmentContext,
  useWorkplace as useEstablishment,
} from '@battigia/app-kit';

/** Among the account's roles: the one in the address, else the one last used, else the first. */
export function useWorkplace() {
  const { establishmentId } = useParams();
  const { roles } = useProfile().data;
  const at = (id) => roles.find((role) => role.establishmentId === id);
  return at(establishmentId) ?? at(stored.establishmentId.read()) ?? roles[0];
}
