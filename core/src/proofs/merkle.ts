import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

// The Merkle tree of RFC 9162, section 2.1. Hashes are hexadecimal.

/** The leaves from `start` up to but not including `end`. */
export interface Span {
  start: number;
  end: number;
}

/** A full subtree, whose hash never changes. It is all that a log has to store. */
export interface Subtree extends Span {
  hash: string;
}

export const EMPTY_ROOT = bytesToHex(sha256(new Uint8Array()));

export function leafHash(content: string): string {
  return bytesToHex(sha256(utf8ToBytes(`\0${content}`)));
}

export function nodeHash(left: string, right: string): string {
  return bytesToHex(sha256(hexToBytes(`01${left}${right}`)));
}

/** The full subtrees that make up a node of the tree, largest first. */
export function subtreeSpans({ start, end }: Span): Span[] {
  if (start >= end) return [];
  const middle = start + largestPowerOfTwo(end - start);
  return [{ start, end: middle }, ...subtreeSpans({ start: middle, end })];
}

export function rootOf(subtrees: Subtree[]): string {
  if (subtrees.length === 0) return EMPTY_ROOT;
  return subtrees.map(({ hash }) => hash).reduceRight((right, left) => nodeHash(left, right));
}

/** `edge` is the subtrees of the whole tree. Returns its successor, and the subtrees to store. */
export function appendLeaf(edge: Subtree[], hash: string): { edge: Subtree[]; added: Subtree[] } {
  const size = edge.at(-1)?.end ?? 0;
  const kept = [...edge];
  let top: Subtree = { start: size, end: size + 1, hash };
  const added = [top];
  for (let left = kept.at(-1); left && widthOf(left) === widthOf(top); left = kept.at(-1)) {
    kept.pop();
    top = { start: left.start, end: top.end, hash: nodeHash(left.hash, top.hash) };
    added.push(top);
  }
  return { edge: [...kept, top], added };
}

/** The nodes whose hashes prove that a leaf is in a tree, from the leaf upwards. */
export function inclusionSpans(position: number, size: number): Span[] {
  return descend(size, position, node => widthOf(node) === 1).siblings;
}

/** The nodes whose hashes prove that a tree only grew. */
export function consistencySpans(oldSize: number, size: number): Span[] {
  if (oldSize === 0) return [];
  const { node, siblings } = descend(size, oldSize - 1, ({ end }) => end === oldSize);
  return node.start === 0 ? siblings : [node, ...siblings];
}

export interface TreeHead {
  size: number;
  rootHash: string;
}

export function provesInclusion(
  leaf: { position: number; hash: string },
  proof: string[],
  tree: TreeHead,
): boolean {
  if (leaf.position < 0 || leaf.position >= tree.size) return false;
  const spans = inclusionSpans(leaf.position, tree.size);
  if (proof.length !== spans.length) return false;
  const root = proof.reduce(
    (hash, sibling, step) =>
      liesBefore(spans[step], leaf.position) ? nodeHash(sibling, hash) : nodeHash(hash, sibling),
    leaf.hash,
  );
  return root === tree.rootHash;
}

export function provesConsistency(old: TreeHead, proof: string[], tree: TreeHead): boolean {
  if (old.size > tree.size) return false;
  if (proof.length !== consistencySpans(old.size, tree.size).length) return false;
  if (old.size === 0) return old.rootHash === EMPTY_ROOT;
  const { node, siblings } = descend(tree.size, old.size - 1, ({ end }) => end === old.size);
  const [first = '', ...rest] = node.start === 0 ? [old.rootHash, ...proof] : proof;
  let [oldRoot, root] = [first, first];
  rest.forEach((sibling, step) => {
    const isLeft = liesBefore(siblings[step], old.size);
    if (isLeft) oldRoot = nodeHash(sibling, oldRoot);
    root = isLeft ? nodeHash(sibling, root) : nodeHash(root, sibling);
  });
  return oldRoot === old.rootHash && root === tree.rootHash;
}

/** Walks from the root towards a leaf. The siblings that it passed come lowest first. */
function descend(
  size: number,
  position: number,
  hasArrived: (node: Span) => boolean,
): { node: Span; siblings: Span[] } {
  const siblings: Span[] = [];
  let node: Span = { start: 0, end: size };
  while (widthOf(node) > 1 && !hasArrived(node)) {
    const middle = node.start + largestPowerOfTwo(widthOf(node) - 1);
    const left = { start: node.start, end: middle };
    const right = { start: middle, end: node.end };
    siblings.unshift(position < middle ? right : left);
    node = position < middle ? left : right;
  }
  return { node, siblings };
}

function liesBefore(span: Span | undefined, position: number): boolean {
  return span !== undefined && span.start < position;
}

function widthOf({ start, end }: Span): number {
  return end - start;
}

function largestPowerOfTwo(limit: number): number {
  let power = 1;
  while (power * 2 <= limit) power *= 2;
  return power;
}
