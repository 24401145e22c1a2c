import type { PartyFacts } from '@notary/core/cases/facts';
import { CAPACITY_NAMES, TRANSACTIONS } from '@notary/core/cases/transactions';
import type { DeedFacts } from '@notary/core/law/draft-rules';
import { isAssistant } from '@notary/core/law/people';
import { partySlot } from '../../pades/layout';
import { OperatorError } from '../../platform/operator-error';
import type { CorrectedDeed } from '../documents';
import type { Arrangement } from '../tables';
import { unprintableIn } from '../typeface';
import { deedView } from './deed-view';
import type { SignerPlace } from './signing-areas';
import { fillTemplate, type Block, type Templates } from './template';
import type { Deed } from './write-deed';

/** Without each of these, exactly once, a deed could not be signed, dated or numbered. */
const REQUIRED_LINES = [
  '@signatures',
  '@officer',
  '@blank date',
  '@blank bookNumber',
  '@blank registryNumber',
];

/** The words of a deed, and who signs where. */
export function composeDeed(
  templates: Templates,
  facts: DeedFacts,
  arrangement: Arrangement | null,
  corrected: CorrectedDeed | null,
): Pick<Deed, 'title' | 'blocks' | 'signerRows' | 'officerName'> {
  const view = deedView(facts, arrangement, corrected);
  const { names, blocks } = fillTemplate(templates, facts.transaction, view);
  requireSignable(facts, blocks);
  return {
    title: names.title ?? TRANSACTIONS[facts.transaction].name.vi,
    blocks,
    signerRows: signerRows(facts, [names.sideAName, names.sideBName]),
    officerName: arrangement?.notaryName ?? '',
  };
}

function requireSignable({ transaction, type }: DeedFacts, blocks: Block[]): void {
  const lines = blocks
    .filter(({ mark }) => ['@signatures', '@officer', '@blank', '@pages'].includes(mark))
    .map(({ mark, pieces }) =>
      mark === '@blank' ? `${mark} ${pieces.join('').split(' ')[0]}` : mark,
    );
  const wanted = type.endsWith('_certification') ? [...REQUIRED_LINES, '@pages'] : REQUIRED_LINES;
  if (lines.toSorted().join() !== wanted.toSorted().join()) {
    throw new OperatorError(
      `The template ${transaction} needs each of these once, and no other blank: ${wanted.join(', ')}.`,
    );
  }
  if (unprintableIn(blocks.flatMap(block => block.pieces).join('')).length > 0) {
    throw new OperatorError(`The template ${transaction} has a character that the font lacks.`);
  }
}

/** Side A on the left and side B on the right, then any witnesses and interpreters in pairs. */
function signerRows(
  { transaction, parties }: DeedFacts,
  sideNames: (string | undefined)[],
): Deed['signerRows'] {
  const { sides } = TRANSACTIONS[transaction];
  const places = (isWanted: (party: PartyFacts) => boolean, heading?: string): SignerPlace[] =>
    parties.flatMap((party, index) =>
      party.capacity && party.identity && isWanted(party)
        ? {
            slot: partySlot(index + 1),
            capacity: heading ?? CAPACITY_NAMES[party.capacity].vi,
            name: party.identity.fullName,
          }
        : [],
    );
  const [sideA = [], sideB] = sides.map((side, index) =>
    places(party => party.capacity === side, sideNames[index]),
  );
  const principals = sideB
    ? Array.from({ length: Math.max(sideA.length, sideB.length) }, (_, row) => [
        sideA[row],
        sideB[row],
      ])
    : inPairs(sideA);
  return [...principals, ...inPairs(places(isAssistant))];
}

/** A lone signer stands on the right, as on Vietnamese papers. */
function inPairs(signers: SignerPlace[]): Deed['signerRows'] {
  if (signers.length === 1) return [[undefined, ...signers]];
  return signers.flatMap((signer, index) =>
    index % 2 === 0 ? [[signer, signers[index + 1]]] : [],
  );
}
