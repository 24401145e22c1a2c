import type { Office } from '../contract/case-view';
import { foldAccents } from '../formats/text';

/** Every typed word must occur in the name, address or code, in any order and without accents. */
export function officeMatches({ name, address, unitCode }: Office, typed: string): boolean {
  const text = foldAccents(`${name} ${address} ${unitCode}`);
  return foldAccents(typed)
    .split(/[\s,]+/)
    .every(word => text.includes(word));
}
