import { useProfile } from '@battigia/app-kit';
import { useParams } from 'react-router';
import { stored } from './stored';

/** Among the account's roles: the one in the address, else the one last used, else the first. */
export function usePost() {
  const { establishmentId } = useParams();
  const { roles } = useProfile().data;
  const at = (id) => roles.find((post) => post.establishmentId === id);
  return at(establishmentId) ?? at(stored.establishmentId.read()) ?? roles[0];
}
