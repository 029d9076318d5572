import { send } from '../store/send';
import { memberApi } from './member.service';
import { admitMember } from './turn';

/** A new token is used only once it is known whose it is. */
export const signInWith = async (token: string) =>
  admitMember(await send(memberApi.endpoints.holderOf, token).unwrap(), token);
