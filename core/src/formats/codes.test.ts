import { expect, test } from 'vitest';
import { pickCode } from './person';

test.each([
  ['012345', '012345'],
  ['012 345', '012345'],
  ['０１２３４５', '012345'],
  ['012345 la ma dang nhap Cong chung so, hieu luc 5 phut.', '012345'],
  ['Tu 0912345678: ma 012345', '012345'],
  ['01234', null],
  ['0123456', null],
])('the code in "%s" is %s', (typed, code) => {
  expect(pickCode(typed, 6)).toBe(code);
});
