export const NOTARY_SLOT = 'notary';
export const SEAL_SLOT = 'seal';
export const TIMESTAMP_SLOT = 'timestamp';
export const partySlot = (position: number): string => `party-${position}`;

/** In the catalog of a deed. It holds the file to the verifier's rules for deeds. */
export const DEED_MARK = 'NotarizedDeed';

/** A form field that is reserved in the content and filled by a later revision. */
export interface Widget {
  id: string;
  /** The field's name in the PDF. A blank that is reserved twice has two names. */
  name: string;
  object: number;
  page: number;
  /** Left, bottom, right, top. */
  rect: [number, number, number, number];
  /** The object that says which fields this signature locks. */
  lock?: number;
}

export interface Blank extends Widget {
  fontSize: number;
  align: 'left' | 'center';
}

/** The embedded font: for each letter of `alphabet`, its glyph and its width in thousandths. */
export interface LayoutFont {
  object: number;
  alphabet: string;
  glyphs: number[];
  widths: number[];
}

/** All that is needed to sign a deed without parsing it. `object` and `page` are object numbers. */
export interface SlotLayout {
  slots: Widget[];
  blanks: Blank[];
  font: LayoutFont;
  validationData: number;
}

export function slotOf(layout: SlotLayout, id: string): Widget {
  const slot = layout.slots.find(candidate => candidate.id === id);
  if (!slot) throw new Error(`The document has no slot named ${id}`);
  return slot;
}

/** Once the notary has signed, other validators too refuse a change to the date or the numbers. */
export const NOTARY_LOCK = `/Action /Exclude /Fields [(${SEAL_SLOT}) (${TIMESTAMP_SLOT})]`;

const PRINTED = 4;
const READ_ONLY = 1;
const REQUIRED = 2;

/** The entries of a widget that stay the same when it is filled. */
export function fixedEntries(widget: Widget | Blank): string {
  const kind = 'fontSize' in widget ? `/Tx /Ff ${READ_ONLY} /DA (/F 0 Tf)` : `/Sig /Ff ${REQUIRED}`;
  const place = `/P ${widget.page} 0 R /Rect [${widget.rect.join(' ')}]`;
  const lock = widget.lock ? ` /Lock ${widget.lock} 0 R` : '';
  return `/Type /Annot /Subtype /Widget /F ${PRINTED} /T (${widget.name}) /FT ${kind} ${place}${lock}`;
}
