import { z } from 'zod';
import { endpoint } from './endpoint';
import { Done, Instant, PhoneInput } from './shapes';
import { User } from './user';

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
    code: z.string().max(20),
    deviceKey: z.string().min(32).max(200).optional(),
    deviceName: z.string().max(100).optional(),
  }),
  reply: Session,
});

export const refreshSession = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Trade a refresh token for new tokens',
  access: 'public',
  body: z.object({ refreshToken: z.string().max(200) }),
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
