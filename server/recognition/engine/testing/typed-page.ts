import { findFields } from '../extract/find-fields';
import { pageKind } from '../extract/page-kind';
import { layOut, textOf } from '../extract/page-text';
import { settleFinding } from '../values/settle-finding';

/** A page from typed text, in which ` | ` parts the cells of a row. */
export function typedPage(text) {
  const lines = text
    .trim()
    .split('\n')
    .flatMap((row, y) =>
      row.split(' | ').map((cell, column, cells) => ({
        words: (cell.match(/\S+/g) ?? []).map(word => ({ text: word, confidence: 0.9 })),
        left: (column * 1000) / cells.length,
        right: ((column + 0.9) * 1000) / cells.length,
        y: y * 30,
        height: 20,
      })),
    );
  return layOut(lines);
}

/** What the engine makes of a page when `misread` stands for every look after the first. */
export async function readTyped(text, misread = printed => printed) {
  const page = typedPage(text);
  const kind = pageKind(page);
  const values = {};
  const trust = {};
  for (const finding of findFields(page, kind)) {
    const settled = await settleFinding(finding, async (tokens, reader, view) => ({
      reader,
      text: misread(textOf(tokens), reader, view),
      confidence: 0.9,
    }));
    if (!settled) continue;
    values[finding.key] = settled.value;
    trust[finding.key] = settled.confidence;
  }
  return { kind, values, trust };
}
