import type { ErrorCode } from './errors/codes';
import type { EkycStatus, Role } from './model';

/** Who is calling, as the database says at this moment. Deactivated staff are citizens. */
export interface Actor {
  id: string;
  role: Role;
  officeId: string | null;
  ekycStatus: EkycStatus;
  deviceId: string;
  /** False on a device that the owner of a verified account has not yet confirmed. */
  deviceKnown: boolean;
}

export interface StaffActor extends Actor {
  officeId: string;
}

const STAFF_ROLES = {
  staff: ['clerk', 'notary', 'manager'],
  clerk: ['clerk', 'notary'],
  notary: ['notary'],
  manager: ['manager'],
} satisfies Record<string, Role[]>;

export type StaffAccess = keyof typeof STAFF_ROLES;

/** Each level includes the demands of the one before: signed in, known device, eKYC, a role. */
export type Access = 'public' | 'any_device' | 'known_device' | 'verified' | StaffAccess;

/** Why this actor may not call a route of this level, or null. Cases add rules of their own. */
export function accessRefusal(access: Access, actor: Actor | null): ErrorCode | null {
  if (access === 'public') return null;
  if (!actor) return 'signed_out';
  if (access === 'any_device') return null;
  if (!actor.deviceKnown) return 'device_unknown';
  if (access === 'known_device') return null;
  if (actor.ekycStatus !== 'verified') return 'identity_unverified';
  if (access === 'verified') return null;
  const roles: Role[] = STAFF_ROLES[access];
  return actor.officeId !== null && roles.includes(actor.role) ? null : 'role_forbidden';
}

/** An account that has not passed eKYC holds nothing to lock, so any of its devices may use it. */
export function isDeviceKnown(
  account: { ekycStatus: EkycStatus },
  device: { known: boolean },
): boolean {
  return device.known || account.ekycStatus !== 'verified';
}
