/** What one reader made of one view of some print. */
export interface Reading {
  reader: 'tesseract' | 'paddle';
  text: string;
  confidence: number;
}

export interface Settled {
  value: string;
  confidence: number;
}

/** What a value's confidence means. Only the first two are above the line for highlighting. */
export const TRUST = {
  /** Error correction, check digits or a second statement of the value bear it out. */
  proven: 0.99,
  /** Two independent readers agree. */
  agreed: 0.95,
  /** One reader says so each time, and nothing bears it out. */
  unsupported: 0.8,
  /** The readings differ, and this one had most votes. */
  disputed: 0.6,
  /** It breaks a rule of its kind, or another part of the page says otherwise. */
  doubtful: 0.4,
} as const;
