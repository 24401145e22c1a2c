import type { CaseFacts } from '@notary/core/cases/facts';
import { fieldsFor } from '@notary/core/fields';
import { contentsOf, draftRefusal, isDeed, type DeedFacts } from '@notary/core/law/draft-rules';
import { cardDetails } from '@notary/core/law/people';
import { Problem } from '@notary/core/problem';
import type { Wording } from '@notary/core/wording';
import type { LoadedCase } from '../cases/load-case';
import { loadFacts } from '../cases/load-facts';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { codePointName, unprintableIn } from './typeface';

export type LabelledText = readonly [label: Wording, text: string];

/** Why no draft can be made of this case yet, or null. */
export async function draftGate(
  _: Context,
  db: Db,
  theCase: LoadedCase,
  known?: CaseFacts,
): Promise<Problem | null> {
  return deedRefusal(known ?? (await loadFacts(db, theCase)));
}

/** The facts of a case that is ready to be rendered. */
export async function requireDeedFacts(db: Db, theCase: LoadedCase): Promise<DeedFacts> {
  const facts = await loadFacts(db, theCase);
  const refusal = deedRefusal(facts);
  if (refusal || !isDeed(facts)) throw refusal ?? new Problem('draft_no_transaction');
  return facts;
}

/** A character is never dropped or replaced: the clerk is told where it is. */
export function printRefusal(texts: readonly LabelledText[]): Problem | null {
  for (const [field, text] of texts) {
    const lacking = unprintableIn(text).slice(0, 3);
    const characters = lacking.map(each => `${each} (${codePointName(each)})`).join(', ');
    if (characters) return new Problem('draft_unprintable', { values: { characters, field } });
  }
  return null;
}

function deedRefusal(facts: CaseFacts): Problem | null {
  return draftRefusal(facts) ?? (isDeed(facts) ? printRefusal(printedTexts(facts)) : null);
}

function printedTexts(facts: DeedFacts): LabelledText[] {
  const { office, parties, fields, transaction } = facts;
  const stored = new Map(fields.map(({ key, value }) => [key, value]));
  return [
    [
      { vi: 'tên, địa chỉ tổ chức', en: "the office's name or address" },
      office.name + office.address,
    ],
    ...parties.map((party, index): LabelledText => [
      {
        vi: `họ tên, nơi cư trú của người thứ ${index + 1}`,
        en: `the name or residence of party ${index + 1}`,
      },
      `${party.identity?.fullName} ${cardDetails(facts, party).address}`,
    ]),
    ...fieldsFor(transaction, contentsOf(facts)).map(({ key, fullLabel }): LabelledText => [
      fullLabel,
      stored.get(key) ?? '',
    ]),
  ];
}
