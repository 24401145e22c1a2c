import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  appendLeaf,
  consistencySpans,
  inclusionSpans,
  leafHash,
  provesConsistency,
  provesInclusion,
  rootOf,
  subtreeSpans,
} from './merkle';

// The oracle: the recursive definitions of RFC 9162, section 2.1, as they are written.
const hash = (...parts) => createHash('sha256').update(Buffer.concat(parts)).digest();
const split = n => 2 ** Math.ceil(Math.log2(n) - 1);
function MTH(D) {
  if (D.length === 0) return hash();
  if (D.length === 1) return hash(Buffer.of(0), Buffer.from(D[0]));
  const k = split(D.length);
  return hash(Buffer.of(1), MTH(D.slice(0, k)), MTH(D.slice(k)));
}
function PATH(m, D) {
  if (D.length === 1) return [];
  const k = split(D.length);
  return m < k
    ? [...PATH(m, D.slice(0, k)), MTH(D.slice(k))]
    : [...PATH(m - k, D.slice(k)), MTH(D.slice(0, k))];
}
function SUBPROOF(m, D, b) {
  if (m === D.length) return b ? [] : [MTH(D)];
  const k = split(D.length);
  return m <= k
    ? [...SUBPROOF(m, D.slice(0, k), b), MTH(D.slice(k))]
    : [...SUBPROOF(m - k, D.slice(k), false), MTH(D.slice(0, k))];
}
const hex = bytes => bytes.toString('hex');
const headOf = leaves => ({ size: leaves.length, rootHash: hex(MTH(leaves)) });

function buildLog(leaves) {
  const stored = new Map();
  let edge = [];
  for (const leaf of leaves) {
    const grown = appendLeaf(edge, leafHash(leaf));
    grown.added.forEach(subtree => stored.set(`${subtree.start} ${subtree.end}`, subtree));
    edge = grown.edge;
  }
  const node = span =>
    rootOf(subtreeSpans(span).map(({ start, end }) => stored.get(`${start} ${end}`)));
  return { root: rootOf(edge), node };
}

const numbered = size => Array.from({ length: size }, (_, index) => `sổ ${index}`);
const logs = fc
  .integer({ min: 1, max: 130 })
  .chain(size =>
    fc.record({ leaves: fc.constant(numbered(size)), position: fc.nat(size - 1), pick: fc.nat() }),
  );
const holds = predicate => fc.assert(fc.property(logs, predicate), { seed: 9162, numRuns: 80 });
const OTHER = leafHash('other');

describe('the Merkle log', () => {
  it('gives the roots and proofs of RFC 9162 for every tree of up to 20 leaves', () => {
    for (let size = 0; size <= 20; size++) {
      const leaves = numbered(size);
      const { root, node } = buildLog(leaves);
      expect(root).toBe(hex(MTH(leaves)));
      for (let m = 0; m < size; m++) {
        expect(inclusionSpans(m, size).map(node)).toEqual(PATH(m, leaves).map(hex));
        expect(consistencySpans(m + 1, size).map(node)).toEqual(
          SUBPROOF(m + 1, leaves, true).map(hex),
        );
      }
    }
  });

  it('accepts an inclusion proof only for its own leaf, place and hashes', () => {
    holds(({ leaves, position, pick }) => {
      const tree = headOf(leaves);
      const leaf = { position, hash: leafHash(leaves[position]) };
      const proof = PATH(position, leaves).map(hex);
      expect(provesInclusion(leaf, proof, tree)).toBe(true);
      expect(provesInclusion({ ...leaf, hash: OTHER }, proof, tree)).toBe(false);
      expect(provesInclusion({ ...leaf, position: position + 1 }, proof, tree)).toBe(false);
      expect(provesInclusion(leaf, [...proof, OTHER], tree)).toBe(false);
      if (proof.length === 0) return;
      expect(provesInclusion(leaf, proof.with(pick % proof.length, OTHER), tree)).toBe(false);
      expect(provesInclusion(leaf, proof.slice(1), tree)).toBe(false);
    });
  });

  it('accepts a consistency proof only if no earlier entry was edited', () => {
    holds(({ leaves, position, pick }) => {
      const oldSize = position + 1;
      const old = headOf(leaves.slice(0, oldSize));
      const proof = SUBPROOF(oldSize, leaves, true).map(hex);
      expect(provesConsistency(old, proof, headOf(leaves))).toBe(true);
      expect(provesConsistency(old, [...proof, OTHER], headOf(leaves))).toBe(false);

      const edited = leaves.with(pick % oldSize, 'edited');
      const itsProof = SUBPROOF(oldSize, edited, true).map(hex);
      expect(provesConsistency(old, itsProof, headOf(edited))).toBe(false);
      expect(provesConsistency(old, proof, headOf(edited))).toBe(false);
    });
  });

  it('takes an empty log as the start of any other, and never a longer one', () => {
    expect(provesConsistency(headOf([]), [], headOf(numbered(5)))).toBe(true);
    expect(provesConsistency({ size: 0, rootHash: OTHER }, [], headOf(numbered(5)))).toBe(false);
    expect(provesConsistency(headOf(numbered(5)), [], headOf(numbered(4)))).toBe(false);
  });
});
