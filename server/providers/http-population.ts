import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { PopulationDatabase } from './population';
import { ProviderError, postJson, type ProviderAddress } from './post-json';

const Answer = z.discriminatedUnion('result', [
  z.object({ result: z.literal('match') }),
  z.object({
    result: z.literal('mismatch'),
    reason: z.enum(['no_record', 'details_differ', 'face_differs']),
  }),
]);
const Echo = z.object({ requestId: z.string() });

/** Only a clear answer to this very request counts, for or against a person. */
export function httpPopulation(address: ProviderAddress, log: Logger): PopulationDatabase {
  return {
    async check({ idNumber, fullName, dateOfBirth, selfie }) {
      const requestId = randomUUID();
      const query = { idNumber, fullName, dateOfBirth, selfie: selfie?.toString('base64') ?? null };
      try {
        const reply = await postJson(address, { requestId, ...query });
        if (Echo.parse(reply).requestId !== requestId) throw new ProviderError('OTHER_REQUEST');
        return Answer.parse(reply);
      } catch (err) {
        log.warn({ err }, 'the population database gave no answer');
        return { result: 'unavailable' };
      }
    },
  };
}
