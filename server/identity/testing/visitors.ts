import { randomBytes } from 'node:crypto';
import { requestCode, verifyCode } from '@notary/core/contract/accounts';
import { verifyIdentity } from '@notary/core/contract/identity';
import { uploadPhoto } from '@notary/core/contract/uploads';
import { addDays, startOfDay, vietnamDay, HOUR, later } from '@notary/core/time';
import sharp from 'sharp';
import type { TestServer } from '../../testing/test-server';

let serial = 0;
const next = (length: number) => String(++serial).padStart(length, '0');

export const newPhone = () => `08${next(8)}`;
export const newDeviceKey = () => randomBytes(32).toString('hex');
export const newDetails = () => ({
  idNumber: `000190${next(6)}`,
  fullName: 'TRẦN THỊ HÒA',
  dateOfBirth: '1990-02-03',
});

const selfie = sharp({ create: { width: 480, height: 480, channels: 3, background: '#c9a' } })
  .jpeg()
  .toBuffer();

export async function uploadSelfie(call) {
  return (await call(uploadPhoto, { query: { purpose: 'selfie' }, file: await selfie })).fileRef;
}

/** Signs in with a code, as the app does. Without a `deviceKey` it is a bare request. */
export async function signIn(server: TestServer, phone = newPhone(), device = {}) {
  const anyone = server.client();
  await anyone(requestCode, { body: { phone } });
  const [{ code }] = server.sms.inbox(phone);
  const session = await anyone(verifyCode, { body: { phone, code, ...device } });
  return { ...session, phone, call: server.client(session.accessToken) };
}

export async function verify(call, { idNumber, fullName, dateOfBirth }) {
  const selfieRef = await uploadSelfie(call);
  return call(verifyIdentity, { body: { idNumber, fullName, dateOfBirth, selfieRef } });
}

/** So that no test runs over midnight in Vietnam. */
export function moveToNextMorning({ clock }: TestServer) {
  clock.set(later(startOfDay(addDays(vietnamDay(clock.now()), 1)), 9 * HOUR));
}

export const refusal = (code: string, details?: object) => ({ code, ...(details && { details }) });
