import { Problem } from '@notary/core/problem';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { defineJob, handleJob } from '../platform/jobs/job';
import type { Person } from './people';

/** The text holds no personal data and no case content: a number can change hands. */
export const sendSms = defineJob<{ phone: string; text: string }>('send-sms');

export const sendSmsHandler = handleJob(
  sendSms,
  (ctx, { phone, text }) => ctx.sms.send(phone, text),
  4,
);

/** Sends nothing when the person's number has passed to someone else. */
export async function textPerson(
  ctx: Context,
  tx: Tx,
  person: Person,
  text: string,
): Promise<void> {
  if (person.phoneToken) await ctx.jobs.enqueue(tx, sendSms, { phone: person.phone, text });
}

/** The number to send this person a code on. */
export function heldPhone(person: Person): string {
  if (!person.phoneToken) throw new Problem('phone_released');
  return person.phone;
}
