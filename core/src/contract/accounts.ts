import { z } from 'zod';
import { parseCode } from '../formats/person';
import { cleanLine } from '../formats/text';
import { endpoint } from './endpoint';
import { ById, Done, Id, Instant, PhoneInput, typed } from './shapes';
import { User } from './user';

export const CODE_LENGTH = 6;
export const CodeInput = typed(text => parseCode(text, CODE_LENGTH), 'code_invalid');

export const Tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof Tokens>;

export const Session = Tokens.extend({ user: User });
export type Session = z.infer<typeof Session>;

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/otp',
  summary: 'Send a one-time code to a phone number',
  access: 'public',
  body: z.object({ phone: PhoneInput }),
  reply: z.object({ resendAt: Instant }),
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Sign in with a one-time code',
  access: 'public',
  body: z.object({
    phone: PhoneInput,
    code: CodeInput,
    deviceKey: z.string().min(32).max(200).optional(),
    deviceName: z.string().overwrite(cleanLine).max(100).optional(),
  }),
  secrets: ['code', 'deviceKey'],
  reply: Session,
});

export const refreshSession = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Trade a refresh token for new tokens',
  access: 'public',
  body: z.object({ refreshToken: z.string().max(500) }),
  secrets: ['refreshToken'],
  reply: Tokens,
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End this session',
  access: 'any_device',
  reply: Done,
});

export const getMe = endpoint({
  method: 'GET',
  path: '/users/me',
  summary: "Read the caller's account",
  access: 'any_device',
  reply: User,
});

export const disownAccount = endpoint({
  method: 'POST',
  path: '/auth/not-my-account',
  summary: "Take this number off its earlier holder's account, and continue in an empty one",
  access: 'any_device',
  reply: Done,
});

export const Device = z.object({
  id: Id,
  name: z.string().nullable(),
  /** Shown on the device's lock screen too, so that the owner approves the right one. */
  mark: z.string(),
  known: z.boolean(),
  current: z.boolean(),
  signedIn: z.boolean(),
  lastSeenAt: Instant,
});
export type Device = z.infer<typeof Device>;

export const listDevices = endpoint({
  method: 'GET',
  path: '/devices',
  summary: "List the caller's known devices, and those that wait for approval",
  access: 'verified',
  reply: z.array(Device),
});

export const approveDevice = endpoint({
  method: 'POST',
  path: '/devices/:id/approve',
  summary: 'Make a waiting device known',
  access: 'verified',
  params: ById,
  reply: Done,
});

export const revokeDevice = endpoint({
  method: 'DELETE',
  path: '/devices/:id',
  summary: 'Sign a device out and forget it',
  access: 'verified',
  params: ById,
  reply: Done,
});
