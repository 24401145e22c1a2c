import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  checkCodeIn,
  checkUrl,
  encodeCheckCode,
  formatCheckCode,
  parseCheckCode,
} from './check-code';

const CODE = '01ARZ3NDEKTSV4RRFFQ69G5FAV';

describe('a check code', () => {
  it('reads back from its printed form and from its address, and keeps all 128 bits', () => {
    const bytes = fc.uint8Array({ minLength: 16, maxLength: 16 });
    const property = fc.property(bytes, fc.nat(127), (random, bit) => {
      const code = encodeCheckCode(random);
      expect(parseCheckCode(formatCheckCode(code))).toBe(code);
      expect(parseCheckCode(checkUrl('https://127.0.0.1', code))).toBe(code);
      const flipped = random.with(bit >> 3, random[bit >> 3] ^ (1 << (bit & 7)));
      expect(encodeCheckCode(flipped)).not.toBe(code);
    });
    fc.assert(property, { seed: 128 });
  });

  it.each([
    ' 01arz3 ndekt sv4rr ffq69 g5fav\n',
    'OlARZ3–NDEKT–SV4RR–FFQ69–G5FAV',
    '０IARZ3.NDEKT.SV4RR.FFQ69.G5FAV',
  ])('is understood when typed as %j', typed => {
    expect(parseCheckCode(typed)).toBe(CODE);
  });

  it.each(['', 'HN01/2027/000001', CODE.slice(1), `${CODE}0`, `U${CODE.slice(1)}`])(
    'is not found in %j',
    typed => {
      expect(parseCheckCode(typed)).toBeNull();
    },
  );

  it("is found in a deed's bytes, and not in another file's", () => {
    const entry = `/CheckUrl (${checkUrl('https://127.0.0.1', CODE)})`;
    expect(checkCodeIn(Buffer.from(`%PDF-1.7\n<< ${entry} >>\n%%EOF`))).toBe(CODE);
    expect(checkCodeIn(Buffer.from('%PDF-1.7\n%%EOF'))).toBeNull();
    expect(checkCodeIn(new Uint8Array())).toBeNull();
  });
});
