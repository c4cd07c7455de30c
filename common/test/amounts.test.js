import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseAmount } from '../amounts.js';

for (const [text, expectedAmount] of [
  ['250', 250],
  ['$1,200', 1200],
  ['1.200', 1200],
  ['22,50', 22.5],
  ['22.5', 22.5],
  ['22.', 22],
  ['.50', 0.5],
  ['1,200.50', 1200.5],
  ['1.200,50 €', 1200.5],
  ['1\u202f200,50', 1200.5],
  ["1'200", 1200],
  ['₹1,20,000', 120_000],
  ['15.000.000đ', 15_000_000],
  ['CA$ 300', 300],
  ['45 %', 45],
  ['', null],
  ['  ', null],
  ['$', NaN],
  ['-5', NaN],
  ['15-20', NaN],
  ['15 20', NaN],
  ['15$20', NaN],
  ['45k', NaN],
  ['1e3', NaN],
  ['0.500', NaN],
  ['1,2000', NaN],
  ['1,200.500', NaN],
]) {
  test(`parseAmount reads "${text}" as ${expectedAmount}`, () => {
    assert.equal(parseAmount(text), expectedAmount);
  });
}
