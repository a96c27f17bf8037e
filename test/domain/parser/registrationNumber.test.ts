import { findStoreRegistrationNumber } from '@/domain/parser/registrationNumber';

import { parseRows } from './receiptFixtures';

test.each([
  '登録番号 T8000000000001',
  'T8000000000001',
  '登録番号:T8-0000-0000-0001',
  '登録番号　Ｔ８０００００００００００１',
  '登録番号 T8O00000000001',
  '登録番号 18000000000001',
  '登録番号 8000000000001',
])('reads the registration number in %s', (text) => {
  expect(parseRows([text]).registrationNumber?.value).toBe('T8000000000001');
});

test.each(['8000000000001', 'T1234567890123', '登録番号 T800000000001', '登録番号 T80000000000011'])(
  'finds no registration number in %s',
  (text) => {
    expect(parseRows([text]).registrationNumber).toBeNull();
  },
);

test.each([
  [1, 'T1234567890123'],
  [0.8, undefined],
])('at confidence %d, reads a labelled number with a wrong check digit as %s', (confidence, expected) => {
  expect(parseRows([{ text: '登録番号 T1234567890123', confidence }]).registrationNumber?.value).toBe(expected);
});

test.each([
  ['a Japanese number', 'かわせみ書店\n登録番号 Ｔ8000000000001', 'T8000000000001'],
  ["the seller's id after the buyer's", '识别号：91110000000000001A 识别号：91310000000000002B', '91310000000000002B'],
  [
    "the seller's id on a narrow form",
    '销售方名称\n税号91310000000000002B\n购买方名称\n税号91110000000000001A',
    '91310000000000002B',
  ],
  ['no id in an order number', '订单号 913100000000000021', null],
])('findStoreRegistrationNumber finds %s', (_, text, expected) => {
  expect(findStoreRegistrationNumber(text)).toBe(expected);
});
