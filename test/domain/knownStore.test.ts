import { chooseStoreName, findKnownStore } from '@/domain/knownStore';
import { buildReceipt } from '@/test/fakes/builders';

const REGISTRATION_ROW = '登録番号 T8000000000001';

/** Returns the name that Review shows for `ocrRaw`, whose first row was read as the store name. */
function resolveName(savedText: string, ocrRaw: string, isConfident = true) {
  const printedName = { value: ocrRaw.split('\n')[0]!, isConfident, alternatives: [] };
  const knownStore = findKnownStore(
    [buildReceipt({ storeName: 'Saved', ocrRaw: savedText })],
    ocrRaw,
    printedName.value,
  );
  return knownStore && chooseStoreName(printedName, knownStore);
}

describe('by phone number', () => {
  test.each(['TEL 03-1234-5678', '電話 (03)1234-5678', 'ＴＥＬ ０３－１２３４－５６７８', 'TEL:0312345678'])(
    'recognizes a store that printed it as %j',
    (savedText) => {
      expect(resolveName(savedText, 'みどリ\nTEL 03-1234-5678', false)).toEqual({
        value: 'Saved',
        isConfident: true,
        alternatives: ['みどリ'],
      });
    },
  );

  test('recognizes digits that are printed in pairs', () => {
    expect(resolveName('TEL 01 23 45 67 89', 'Cafe\nTEL 01 23 45 67 89')?.value).toBe('Saved');
  });

  test("keeps the own name of another seller whose invoice also prints the buyer's number", () => {
    const savedText = `あおば書店\nTEL 03-1234-5678\n${REGISTRATION_ROW}`;

    expect(resolveName(savedText, 'ことり通販\nTEL 03-1234-5678\n登録番号 T7000000000002')?.value).toBe('ことり通販');
  });

  test('keeps the own name of a second store with the same 1-800 number', () => {
    expect(resolveName('Maple Hardware\nCall 1-800-555-0199', 'Birch Books\nCall 1-800-555-0199')).toEqual({
      value: 'Birch Books',
      isConfident: true,
      alternatives: ['Saved'],
    });
  });

  test('highlights the saved name when only a 1-800 number matches and the printed name is uncertain', () => {
    expect(resolveName('Maple Hardware\nCall 1-800-555-0199', 'M4pl\nCall 1-800-555-0199', false)).toEqual({
      value: 'Saved',
      isConfident: false,
      alternatives: ['M4pl'],
    });
  });
});

describe('by printed name', () => {
  test.each(['青禾生鲜超巿', '青禾 生鲜 超巿'])('recognizes a store whose receipt has the row %j', (row) => {
    expect(resolveName(`欢迎光临\n${row}\n合计 12.00`, '青禾生鲜超巿\n合计 88.00')).toMatchObject({
      value: 'Saved',
      isConfident: true,
    });
  });

  test('recognizes a name that is printed on two rows', () => {
    const receipt = buildReceipt({ ocrRaw: 'セブンイレブソ\n二番町店\n合計 ¥500' });

    expect(findKnownStore([receipt], 'セブンイレブソ\n二番町店', 'セブンイレブソ 二番町店')?.receipt).toBe(receipt);
  });

  test('highlights the saved name when the matching row is an uncertain name', () => {
    expect(resolveName('收银小票\n合计 12.00', '收银小票\n合计 88.00', false)).toMatchObject({ isConfident: false });
  });

  test('keeps the own name of a branch with another phone number', () => {
    expect(resolveName('ミドリ薬局\nTEL 03-1234-5678', 'ミドリ薬局\nTEL 06-9999-0000')).toMatchObject({
      value: 'ミドリ薬局',
      alternatives: ['Saved'],
    });
  });
});

describe('by registration number', () => {
  test.each([REGISTRATION_ROW, '纳税人识别号 91310000MA1K000012'])('recognizes a misread store by %j', (row) => {
    expect(resolveName(`ロゴ\n${row}`, `に e\n${row}`, false)).toMatchObject({ value: 'Saved', isConfident: true });
  });

  test('highlights the saved name when the same company clearly prints another', () => {
    expect(resolveName(`みどり食堂\n${REGISTRATION_ROW}`, `あおば書店\n${REGISTRATION_ROW}`)).toEqual({
      value: 'Saved',
      isConfident: false,
      alternatives: ['あおば書店'],
    });
  });
});

test.each([
  ['printed the number as a fax number', 'FAX 03-1234-5678', 'Cafe\nTEL 03-1234-5678'],
  ['has a number with the same last digits', 'TEL 06-9999-5678', 'Cafe\nTEL 03-1234-5678'],
  ['lists the name as an item', 'Corner Market\nAlder Coffee 5.99', 'Alder Coffee\nTOTAL 5.99'],
  ['shares only its total row', 'Books\n合計 ¥500', 'Cafe\n合計 ¥500'],
])('ignores a receipt that %s', (_description, savedText, ocrRaw) => {
  expect(resolveName(savedText, ocrRaw)).toBeNull();
});

test('ignores a receipt without a store name', () => {
  const ocrRaw = 'TEL 03-1234-5678';

  expect(findKnownStore([buildReceipt({ storeName: '', ocrRaw })], ocrRaw)).toBeNull();
});

test.each([
  ['only its memo', null, 'Newer'],
  ['its store name', '2025-03-09T00:00:00.000Z', 'Older'],
])(
  'after an edit of %s on the older receipt, storeNameUpdatedAt=%s gives the name %s',
  (_edit, storeNameUpdatedAt, expectedName) => {
    const ocrRaw = 'TEL 03-1234-5678';
    const editTimes = { updatedAt: '2025-03-09T00:00:00.000Z', storeNameUpdatedAt };
    const receipts = [
      buildReceipt({ ocrRaw, storeName: 'Older', createdAt: '2025-03-01T00:00:00.000Z', ...editTimes }),
      buildReceipt({ ocrRaw, storeName: 'Newer', createdAt: '2025-03-05T00:00:00.000Z' }),
    ];

    expect(findKnownStore(receipts, ocrRaw)?.receipt.storeName).toBe(expectedName);
  },
);
