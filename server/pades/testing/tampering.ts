import { appendArchiveTimestamp, appendSignature } from '../append-signature';
import { drawBlank, sizeOf } from '../appearances';
import { SEAL_SLOT, NOTARY_SLOT, fixedEntries, partySlot, slotOf } from '../layout';
import { Revision, pdfText } from '../revision';
import { issueRevocationList } from '../revocation-list';
import { BLANKS, OFFICE, type Authority, type Draft } from './specimen-deed';

/** The source of an object in its latest revision. */
export function sourceOf(pdf: Buffer, object: number | string): string {
  const text = pdf.toString('latin1');
  const start = text.indexOf('obj\n', text.lastIndexOf(`\n${object} 0 obj\n`)) + 4;
  return text.slice(start, text.indexOf('\nendobj', start));
}

export function revise(pdf: Buffer, edit: (revision: Revision) => void): Buffer {
  const revision = new Revision(pdf);
  edit(revision);
  return Buffer.concat([pdf, revision.write()]);
}

export function rewrite(pdf: Buffer, object: number, edit: (source: string) => string): Buffer {
  return revise(pdf, revision => revision.replace(object, edit(sourceOf(pdf, object))));
}

const stream = (entries: string, content: string) =>
  `<< ${entries} /Length ${content.length} >>\nstream\n${content}\nendstream`;
const referenced = (source: string, key: string) => Number(source.match(`/${key} (\\d+) 0 R`)[1]);

/**
 * Adds a further document timestamp in a field with these `entries`. `edit` adds to its revision,
 * and `patch` alters that revision's text before it is stamped.
 */
export async function renewTimestamp(
  pdf: Buffer,
  { layout }: Draft,
  { timestamps }: Authority,
  { entries = '/Subtype /Widget', edit = undefined, patch = (text: string) => text } = {},
) {
  const revision = new Revision(pdf);
  const value = revision.addSignature('/Type /DocTimeStamp /SubFilter /ETSI.RFC3161', 4096);
  const field = revision.add(`<< /FT /Sig /T (renewal) ${entries} /Rect [0 0 0 0] /V ${value} >>`);
  const form = referenced(pdf.toString('latin1'), 'AcroForm');
  const [{ page }] = layout.slots;
  revision.replace(form, sourceOf(pdf, form).replace(/\/Fields \[[^\]]+/, `$& ${field}`));
  revision.replace(page, sourceOf(pdf, page).replace('/Annots [', `$&${field} `));
  edit?.(revision);
  const written = Buffer.from(patch(revision.write().toString('latin1')), 'latin1');
  revision.write = () => written;
  return Buffer.concat([pdf, await revision.sign(timestamps.stamp)]);
}

const COVER = '1 g 0 0 600 900 re f';

/**
 * Altered copies of a deed. `pyhanko: false` marks those in which every remaining signature is
 * sound, so that only a verifier that knows what a deed must hold can refuse them.
 */
export async function tamperedDeeds({ layout }: Draft, revisions: Buffer[], authority: Authority) {
  const [, bySeller, byParties, byNotary, sealed, pdf] = revisions;
  const { timestamps, now, root } = authority;
  const seller = slotOf(layout, partySlot(1));
  const seal = slotOf(layout, SEAL_SLOT);
  const [, number] = layout.blanks;
  const contents = referenced(sourceOf(pdf, seller.page), 'Contents');
  const catalog = referenced(pdf.toString('latin1').slice(-400), 'Root');
  const pages = referenced(sourceOf(pdf, catalog), 'Pages');
  const form = widget =>
    `/Type /XObject /Subtype /Form /BBox [0 0 ${sizeOf(widget).join(' ')}] ` +
    `/Resources << /Font << /F ${layout.font.object} 0 R >> >>`;

  const redraw = (file, widget, drawing) =>
    rewrite(file, referenced(sourceOf(file, widget.object), 'N'), () =>
      stream(form(widget), drawing),
    );
  const changePrice = file => {
    const glyph = digit =>
      layout.font.glyphs[layout.font.alphabet.indexOf(digit)].toString(16).padStart(4, '0');
    return rewrite(file, contents, source => source.replace(glyph('2'), glyph('1')));
  };
  const sign = async (file, slot, signer, blanks?) => {
    const appearance = { kind: 'seal', officeName: OFFICE, registryNumber: '1' } as const;
    const request = { slot, signer, timestamps, signedAt: now, appearance, blanks };
    return Buffer.concat([file, await appendSignature(file, layout, request)]);
  };
  const stamp = async file => {
    const revocationLists = [await issueRevocationList(root, { revoked: [], now })];
    const data = { certificates: [root.certificate], revocationLists, timestamps };
    return Buffer.concat([file, await appendArchiveTimestamp(file, layout, data)]);
  };
  const close = async file =>
    stamp(
      await sign(
        await sign(file, NOTARY_SLOT, authority.notary, BLANKS),
        SEAL_SLOT,
        authority.office,
      ),
    );
  const overwrite = (at, text) =>
    Buffer.concat([pdf.subarray(0, at), Buffer.from(text), pdf.subarray(at + text.length)]);
  const inPlace = (old, text) => overwrite(pdf.indexOf(old), text);
  const digit = pdf.lastIndexOf('<', pdf.indexOf('> Tj', byNotary.length)) + 4;

  const deeds: [name: string, file: Buffer, finding: string, pyhanko?: false][] = [
    [
      'a byte of the content changed',
      inPlace('/MediaBox [0 0 5', '/MediaBox [0 0 4'),
      'signature_broken',
    ],
    [
      "a letter of the seal's appearance changed",
      overwrite(digit, pdf[digit] === 0x31 ? '2' : '1'),
      'signature_broken',
    ],
    ['a byte range that starts late', inPlace('/ByteRange [0 ', '/ByteRange [1 '), 'range_invalid'],
    ['the price changed by a later revision', changePrice(pdf), 'changed_after_signing'],
    [
      'the price changed between two signatures',
      await close(await sign(changePrice(bySeller), partySlot(2), authority.buyer)),
      'changed_after_signing',
    ],
    [
      'the price changed under a genuine timestamp',
      await stamp(changePrice(sealed)),
      'changed_after_signing',
    ],
    [
      "a party's appearance redrawn",
      await stamp(redraw(sealed, seller, COVER)),
      'changed_after_signing',
    ],
    ["the seal's appearance redrawn", redraw(pdf, seal, COVER), 'changed_after_signing'],
    [
      'the book number redrawn',
      await stamp(redraw(sealed, number, drawBlank(layout.font, number, '02/2027'))),
      'changed_after_signing',
    ],
    [
      'the book number filled in again',
      await stamp(
        rewrite(sealed, number.object, source =>
          source.replace(/\/V <\w+>/, `/V ${pdfText('02/2027')}`),
        ),
      ),
      'changed_after_signing',
    ],
    [
      'a signature moved over the text',
      await stamp(
        rewrite(sealed, seller.object, source =>
          source.replace(/\/Rect \[[^\]]+\]/, '/Rect [60 740 280 804]'),
        ),
      ),
      'changed_after_signing',
    ],
    [
      'a note laid over the page',
      await stamp(
        revise(sealed, revision => {
          const cover = revision.add(stream(form(seller), COVER));
          const note = revision.add(
            `<< /Type /Annot /Subtype /FreeText /Rect [0 700 600 800] /AP << /N ${cover} >> >>`,
          );
          revision.replace(
            seller.page,
            sourceOf(sealed, seller.page).replace('/Annots [', `/Annots [${note} `),
          );
        }),
      ),
      'changed_after_signing',
    ],
    [
      'a page taken out',
      await stamp(
        rewrite(sealed, pages, source =>
          source.replace('/Count 2', '/Count 1').replace(`${seller.page} 0 R`, ''),
        ),
      ),
      'changed_after_signing',
    ],
    [
      'the font swapped',
      await stamp(
        rewrite(
          sealed,
          layout.font.object,
          () => '<< /Type /Font /Subtype /Type1 /BaseFont /Symbol >>',
        ),
      ),
      'changed_after_signing',
    ],
    [
      'a script added',
      await stamp(
        rewrite(sealed, catalog, source =>
          source.replace('<<', '<< /OpenAction << /S /JavaScript /JS (0) >>'),
        ),
      ),
      'changed_after_signing',
    ],
    [
      "a party's signature emptied",
      await stamp(rewrite(sealed, seller.object, source => source.replace(/\/V \d+ 0 R/, ''))),
      'signature_missing',
    ],
    [
      "the notary's signature copied into the seal's place",
      await stamp(
        rewrite(byNotary, seal.object, source => {
          const signature = referenced(sourceOf(byNotary, slotOf(layout, NOTARY_SLOT).object), 'V');
          return `<< ${fixedEntries(seal)} /V ${signature} 0 R /AP << /N ${referenced(source, 'N')} 0 R >> >>`;
        }),
      ),
      'changed_after_signing',
      false,
    ],
    ['cut back to the parties', byParties, 'signature_missing', false],
    ['cut back to the notary', byNotary, 'signature_missing', false],
    ['cut back to the seal', sealed, 'signature_missing', false],
    [
      "sealed with a party's key",
      await stamp(await sign(byNotary, SEAL_SLOT, authority.seller)),
      'not_a_seal',
      false,
    ],
    ['sealed without the buyer', await close(bySeller), 'signature_missing', false],
    [
      'signed by the buyer after the notary',
      await stamp(
        await sign(
          await sign(
            await sign(bySeller, NOTARY_SLOT, authority.notary, BLANKS),
            partySlot(2),
            authority.buyer,
          ),
          SEAL_SLOT,
          authority.office,
        ),
      ),
      'out_of_order',
    ],
    [
      'an unused object added',
      revise(pdf, revision => revision.add('(spare)')),
      'unsigned_addition',
      false,
    ],
  ];
  return deeds.map(([name, file, finding, pyhanko = true]) => ({ name, file, finding, pyhanko }));
}
