import type { Logger } from 'pino';
import { z } from 'zod';
import type { AuthorityGateway } from './authority';
import { ProviderError, postJson, type ProviderAddress } from './post-json';

// The code is stored in a plain column and shown to the manager, so it cannot be free text.
const Answer = z.discriminatedUnion('result', [
  z.object({ result: z.literal('accepted') }),
  z.object({ result: z.literal('rejected'), code: z.string().regex(/^[\w.-]{1,64}$/) }),
]);
const Echo = z.object({ key: z.string() });

/** Anything but a clear answer about this deed is `unreachable`, and the deed is sent again. */
export function httpAuthority(address: ProviderAddress, log: Logger): AuthorityGateway {
  return {
    async submit({ key, record, pdf }) {
      try {
        const reply = await postJson(address, { key, record, pdf: pdf.toString('base64') });
        if (Echo.parse(reply).key !== key) throw new ProviderError('OTHER_DEED');
        return Answer.parse(reply);
      } catch (err) {
        log.warn({ err, caseId: key }, 'the authority gave no answer');
        return { result: 'unreachable' };
      }
    },
  };
}
