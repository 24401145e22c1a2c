import type { Strip } from './strips';

interface Cut {
  x: number;
  /** The width of the blank there. A cut through ink has less than none. */
  blank: number;
}

interface Path {
  cost: number;
  edges: number[];
}

/**
 * The columns at which the words of a line begin, and then its end. Tesseract's own word boxes can
 * be whole words off, so the words are fitted to the blanks in the ink by their likely widths.
 */
export function wordEdges(strip: Strip, words: string[]): number[] {
  const { left, right, image } = strip;
  const widths = words.map(likelyWidth);
  const unit = (right - left) / widths.reduce((sum, width) => sum + width, 0);
  const cuts = cutsOf(strip);
  let paths: Path[] = [{ cost: 0, edges: [left] }];
  for (const [index, width] of widths.entries()) {
    const ends = index === widths.length - 1 ? [{ x: right, blank: 0 }] : cuts;
    paths = ends.map(({ x, blank }) => {
      let best = { cost: Infinity, edges: [left] };
      for (const { cost, edges } of paths) {
        const length = x - (edges.at(-1) ?? left);
        const misfit = (length - width * unit) ** 2 / (width * unit * image.height);
        if (length > 0 && cost + misfit < best.cost) best = { cost: cost + misfit, edges };
      }
      const reward = (4 * Math.min(blank, image.height / 3)) / image.height;
      return { cost: best.cost - reward, edges: [...best.edges, x] };
    });
  }
  return paths[0]?.edges ?? [left, right];
}

function cutsOf({ marks, left, right, image }: Strip): Cut[] {
  const cuts: Cut[] = [];
  let reached = left;
  for (const mark of marks.toSorted((a, b) => a.x - a.width / 2 - (b.x - b.width / 2))) {
    const start = mark.x - mark.width / 2;
    if (reached > left && start > reached - 3)
      cuts.push({ x: (start + reached) / 2, blank: start - reached });
    reached = Math.max(reached, start + mark.width);
  }
  for (let x = left; x < right; x += image.height / 2) cuts.push({ x, blank: -image.height / 4 });
  return cuts;
}

/** In small letters, with the space that follows. */
function likelyWidth(word: string): number {
  const widthOf = (letter: string): number =>
    /[iIlrtj.,:;/()'-]/.test(letter) ? 0.6 : /[A-ZĐmw]/.test(letter) ? 1.4 : 1;
  return [...word.normalize('NFD').replace(/\p{M}/gu, '')].reduce(
    (sum, letter) => sum + widthOf(letter),
    0.55,
  );
}
