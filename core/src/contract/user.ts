import { z } from 'zod';
import { EkycStatus, Role, Sex } from '../model';
import { Day, Id, Instant } from './shapes';

/** A person as their verified ID card describes them. */
export const Identity = z.object({
  idNumber: z.string(),
  fullName: z.string(),
  dateOfBirth: Day,
  sex: Sex.nullable(),
  address: z.string().nullable(),
  issuedOn: Day.nullable(),
  expiresOn: Day.nullable(),
});
export type Identity = z.infer<typeof Identity>;

/** The caller's own account. Personal data is null before eKYC, and on an unknown device. */
export const User = z.object({
  id: Id,
  authId: z.string(),
  phone: z.string(),
  /** Someone else now holds the number, so it no longer signs in to this account. */
  phoneReleased: z.boolean(),
  fullName: z.string().nullable(),
  idNumber: z.string().nullable(),
  dateOfBirth: Day.nullable(),
  address: z.string().nullable(),
  role: Role,
  officeId: Id.nullable(),
  ekycStatus: EkycStatus,
  ekycAttemptsToday: z.int(),
  deviceKnown: z.boolean(),
  createdAt: Instant,
});
export type User = z.infer<typeof User>;
