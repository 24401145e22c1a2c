import { CASE_ACTIONS, actionRefusal, type CaseAction } from '@notary/core/cases/actions';
import type { CaseFacts } from '@notary/core/cases/facts';
import { isRecentCheck } from '@notary/core/cases/parties';
import { nextActor } from '@notary/core/cases/progress';
import { submissionRefusal } from '@notary/core/cases/submission';
import type { CaseView, OfferedAction } from '@notary/core/contract/case-view';
import { feeOf } from '@notary/core/law/fee';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { turnRefusal, unsignedParties } from '@notary/core/signing/round';
import { readPerson } from '../accounts/people';
import { describeContent } from '../cases/describe-case';
import { admit, type AccessedCase } from '../cases/load-case';
import { toFacts } from '../cases/load-facts';
import { logCaseView } from '../cases/log-view';
import { summarizeCase } from '../cases/summarize-case';
import { draftGate } from '../drafting/draft-gate';
import type { Context } from '../platform/context';
import { riskStanding } from '../risk/risk-standing';
import { describeSigning } from '../signing/describe-signing';
import { loadRound } from '../signing/load-round';
import { changeNotaryGate, forwardGate } from './forward-gate';

type Gates = Partial<Record<CaseAction, Problem | null>>;

export async function viewCase(ctx: Context, actor: Actor, id: string): Promise<CaseView> {
  const theCase = await admit(ctx, ctx.db, actor, id);
  const outline = outlineOf(theCase, ctx.clock.now());
  if (outline.viewer === 'invitee') return outline;

  const staff = outline.viewer === 'staff';
  const [content, { gates, ...signing }, risk, selfieNeeded] = await Promise.all([
    describeContent(ctx, ctx.db, theCase),
    describeSigning(ctx, ctx.db, theCase, actor),
    staff ? riskStanding(ctx.db, theCase) : null,
    needsSelfie(ctx, actor, theCase),
    logCaseView(ctx, ctx.db, actor, theCase, 'case'),
  ]);
  const signingOpen =
    signing.document?.state === 'frozen' && (await partyMaySign(ctx, signing.document.id));
  const facts = toFacts(theCase, content.fields, content.pages.length);
  const { status, parties, returnNote, bookNumber, correctsCaseId } = theCase;
  return {
    ...outline,
    ...content,
    ...signing,
    ...{ returnNote, bookNumber, correctsCaseId, selfieNeeded },
    nextActor: nextActor({ status, parties, signatures: signing.signatures, signingOpen }),
    riskJustification: risk?.justification ?? null,
    feeVnd: feeOf(facts),
    actions: offer(theCase, { ...gates, ...(await gatesBeforeSigning(ctx, theCase, facts)) }),
  };
}

/** All that an invitee may see. Everyone else's view is laid over it. */
function outlineOf(theCase: AccessedCase, now: Date): CaseView {
  const { office, revision, standings } = theCase;
  const invited = standings.includes('invitee');
  return {
    ...summarizeCase({ ...theCase, officeName: office.name }, invited, now),
    office,
    revision,
    viewer: invited ? 'invitee' : standings.includes('staff') ? 'staff' : 'party',
    actions: offer(theCase, {}),
    selfieNeeded: false,
    ...{ nextActor: null, clerkName: null, notaryName: null, document: null, feeVnd: null },
    ...{ returnNote: null, riskJustification: null, bookNumber: null, correctsCaseId: null },
    ...{ corrections: [], parties: [], pages: [], fields: [], timeline: [], signatures: [] },
  };
}

function offer(
  { status, standings, ownParty, parties }: AccessedCase,
  gates: Gates,
): OfferedAction[] {
  const pointless: Partial<Record<CaseAction, boolean>> = {
    verifySelf: ownParty?.verification === 'verified',
    verifyAtCounter: parties.every(party => party.verification === 'verified'),
  };
  return CASE_ACTIONS.filter(
    action => !actionRefusal(action, status, standings) && !pointless[action],
  ).map(action => {
    const gate = gates[action];
    return { action, closed: gate ? { code: gate.code, reason: gate.wording } : null };
  });
}

async function needsSelfie(ctx: Context, actor: Actor, theCase: AccessedCase): Promise<boolean> {
  if (!theCase.ownParty || theCase.ownParty.verification === 'verified') return false;
  if (theCase.ownParty.verification === 'failed') return true;
  const { checkedAt } = await readPerson(ctx, ctx.db, actor.id);
  return !isRecentCheck(checkedAt, ctx.clock.now());
}

async function partyMaySign(ctx: Context, documentId: string): Promise<boolean> {
  const { signatures } = await loadRound(ctx.db, documentId);
  return unsignedParties(signatures).some(own => !turnRefusal(own, signatures, ctx.clock.now()));
}

/** Only the gates of actions that this reader is offered are worked out. */
async function gatesBeforeSigning(
  ctx: Context,
  theCase: AccessedCase,
  facts: CaseFacts,
): Promise<Gates> {
  const offered = (action: CaseAction): boolean =>
    !actionRefusal(action, theCase.status, theCase.standings);
  const unready = submissionRefusal(facts.pageCount, theCase.parties);
  return {
    submit: unready && new Problem(unready),
    generateDraft: offered('generateDraft') ? await draftGate(ctx, ctx.db, theCase, facts) : null,
    forward: offered('forward') ? await forwardGate(ctx, ctx.db, theCase, facts) : null,
    changeNotary: offered('changeNotary') ? await changeNotaryGate(ctx.db, theCase) : null,
  };
}
