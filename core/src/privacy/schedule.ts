import { DAY, MINUTE } from '../time';

/** How long a deletion request can be withdrawn. The law allows 20 days for the erasure. */
export const DELETION_WAIT = { serve: 3 * DAY, demo: MINUTE };

/** How long a photo from eKYC is kept with the account. A case keeps copies of its own. */
export const IDENTITY_PHOTO_KEPT_FOR = { id_front: 30 * DAY, id_back: 30 * DAY, selfie: 2 * DAY };
