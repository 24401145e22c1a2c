import { getCase } from '@notary/core/contract/case-view';
import { DEMO_PIN } from '@notary/core/contract/demo';
import { getRiskReport, justifyWarning } from '@notary/core/contract/risk';
import { downloadDocument, signDocument } from '@notary/core/contract/signing';
import { needsJustification } from '@notary/core/risk/assess-risk';
import { sql } from 'drizzle-orm';
import { verifyPdf } from '../../pades/verify/verify-pdf';
import { recheckRisk } from '../../risk/check-risk';
import { caseAt } from '../../testing/cases';
import { timestampService, trustedRoots } from '../authority';

export const WRONG_PIN = '907315';

/** A case that has been forwarded, with short ways to act on its document. */
export async function roundAt(server, stage, details = {}) {
  const theCase = await caseAt(server, stage, details);
  const { notary, clerk } = theCase.office;
  const view = (person = clerk) => person.call(getCase, { params: theCase.params });
  const { document } = await view();
  const params = { id: document.id };
  const download = async (person = clerk) =>
    Buffer.from((await person.call(downloadDocument, { params })).bytes);
  return {
    ...theCase,
    notary,
    document,
    ofDocument: { params },
    view,
    download,
    sign: (person, body = {}, options = {}) =>
      person.call(signDocument, { params, body: { pin: DEMO_PIN, ...body } }, options),
    verify: async () =>
      verifyPdf(await download(), {
        roots: await trustedRoots(server.ctx, server.ctx.db),
        now: server.clock.now(),
      }),
  };
}

/** Two sales of one parcel in two offices. Each notary has answered the warning about the other. */
export async function rivalSales(server) {
  const first = await roundAt(server, 'signed');
  const parties = [first.parties[0], await server.person({ fullName: 'LÝ VĂN BA' })];
  const second = await roundAt(server, 'signed', { parties, fields: first.fields });
  await recheckRisk(server.ctx, first.id);
  await answerWarnings(first);
  return [first, second];
}

/** Justifies the warnings that the notary can see, without running the check again. */
export async function answerWarnings({ notary, params }) {
  const { warnings } = await notary.call(getRiskReport, { params });
  const body = { justification: 'Giao dịch kia đã được hủy bỏ, có văn bản kèm theo.' };
  for (const { id } of warnings.filter(needsJustification)) {
    await notary.call(justifyWarning, { params: { id }, body });
  }
}

/** The code of a refusal, or 'ok'. */
export function outcome(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'ok',
    error => error.code ?? error.message,
  );
}

/** The built-in service, with a hook that runs before the next stamp only. */
export function interruptibleTimestamps(getServer) {
  const service = {
    beforeNext: null as null | (() => unknown),
    async stamp(digest) {
      const hook = service.beforeNext;
      service.beforeNext = null;
      await hook?.();
      const ctx = { ...getServer().ctx, timestamps: undefined };
      return (await timestampService(ctx, ctx.db)).stamp(digest);
    },
  };
  return service;
}

/** Writes as the database's administrator could, with the triggers off. */
export function pastTheGuards({ ctx }, write) {
  return ctx.db.transaction(async tx => {
    await tx.execute(sql`set local session_replication_role = replica`);
    await write(tx);
  });
}
