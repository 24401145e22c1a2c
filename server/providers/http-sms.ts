import { z } from 'zod';
import { postJson, type ProviderAddress } from './post-json';
import type { SmsGateway } from './sms';

const Taken = z.object({ result: z.literal('accepted') });

export function httpSms(address: ProviderAddress): SmsGateway {
  return {
    async send(phone, text) {
      Taken.parse(await postJson(address, { phone, text }));
    },
  };
}
