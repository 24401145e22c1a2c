import { z } from 'zod';
import { DAY, later } from '../time';

/** A certificate this near its end is renewed when its key is next opened. */
const RENEW_WITHIN = 90 * DAY;

export const CertificateState = z.enum(['valid', 'expiring', 'expired', 'revoked']);
export type CertificateState = z.infer<typeof CertificateState>;

export function certificateState(
  { expiresAt, revokedAt }: { expiresAt: Date; revokedAt: Date | null },
  now: Date,
): CertificateState {
  if (revokedAt) return 'revoked';
  if (now >= expiresAt) return 'expired';
  return later(now, RENEW_WITHIN) >= expiresAt ? 'expiring' : 'valid';
}
