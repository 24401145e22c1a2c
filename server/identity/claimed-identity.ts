import type { CardValues, ClaimedDetails } from '@notary/core/contract/identity';
import type { Identity } from '@notary/core/contract/user';
import { Problem } from '@notary/core/problem';
import { vietnamDay } from '@notary/core/time';
import type { Context } from '../platform/context';

/** The confirmed details, with whatever else the card says. */
export function claimedIdentity(
  ctx: Context,
  { idNumber, fullName, dateOfBirth, address }: ClaimedDetails,
  card?: CardValues,
): Identity {
  if (dateOfBirth >= vietnamDay(ctx.clock.now())) throw new Problem('birth_date_invalid');
  return {
    idNumber,
    fullName,
    dateOfBirth,
    sex: card?.sex ?? null,
    address: address || (card?.address ?? null),
    issuedOn: card?.issuedOn ?? null,
    expiresOn: card?.expiresOn ?? null,
  };
}
