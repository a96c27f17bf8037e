import { buildLogo, parseRows, type RowFixture } from './receiptFixtures';

const ITEM_ROWS = ['TEA|$3.20', 'BUN|$1.10', 'TOTAL|$4.30'];

function parseStoreName(rows: RowFixture[]) {
  return parseRows(rows).storeName;
}

describe('specified rules', () => {
  test('takes the first line that is neither a number nor a date', () => {
    expect(parseStoreName(['0042', '2025/02/07', 'Larkspur', 'Northgate', ...ITEM_ROWS])?.value).toBe('Larkspur');
  });

  test.each([
    [9, 'Larkspur'],
    [10, undefined],
  ])('searches the top quarter of 40 rows for a name on row index %d', (nameIndex, expected) => {
    const rows = Array.from({ length: 40 }, (_, index) => (index === nameIndex ? 'Larkspur' : '42'));

    expect(parseStoreName(rows)?.value).toBe(expected);
  });
});

describe('header', () => {
  test.each([
    ...[
      '領 収 書',
      '額収言正',
      'クレジット売上票',
      'いらっしゃいませ',
      '暮らしをもっと楽しく',
      '本・文具・雑貨',
      '入場券',
      '已签收',
      '駅前店',
      '東京都港区芝浦9-9-9',
      '欢迎光临',
      '结账单',
    ],
    ...['TAX INVOICE', 'Customer Copy', 'Welcome!', 'Order #42', 'Fresh every morning.', 'www.example.org', '* * * *'],
  ])('skips %s above the name', (text) => {
    expect(parseStoreName([text, 'カワセミ', 'TEL 03-0000-0150', ...ITEM_ROWS])?.value).toBe('カワセミ');
  });

  test.each([
    ['*** Larkspur ***', 'Larkspur'],
    ['Larkspur #0412', 'Larkspur'],
    ['Larkspur - Northgate', 'Larkspur'],
    ['川蝉石油株式会社芝浦SS', '川蝉石油株式会社'],
    ['Larkspur Store #41234', 'Larkspur'],
    ['Larkspur 4123', 'Larkspur'],
    ['Larkspur Store 412', 'Larkspur'],
    ['Larkspur (503) 555-0150', 'Larkspur'],
    ['Welcome to Larkspur!', 'Larkspur'],
    ['L A R K S P U R', 'LARKSPUR'],
    ['Larkspur Ltd, York', 'Larkspur Ltd'],
    ['Larkspur • 9 Mill Road', 'Larkspur'],
    ['カワセミ 駅前店', 'カワセミ'],
    ['カワセミ交通 港営業所', 'カワセミ交通'],
    ['カワセミ 領収書', 'カワセミ'],
    ['Q カワセミ', 'カワセミ'],
    ['ｶﾜｾﾐ', 'カワセミ'],
    ['有限会社 川蝉商会', '有限会社 川蝉商会'],
    ['川蝉石油(株) 港SS', '川蝉石油(株)'],
    ['翠鸟出行-行程单', '翠鸟出行'],
    ['欢迎光临翠鸟超市', '翠鸟超市'],
    ['翠鸟面馆(东湖店)', '翠鸟面馆'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseStoreName([text, ...ITEM_ROWS])?.value).toBe(expected);
  });

  test.each([
    '川蝉 精肉店',
    'Economy Tyres',
    'Last Chance Saloon',
    'Toronto Wine Bar',
    'The Observer',
    '5th Street Deli',
    'Phone Clinic',
    'The Corner cafe',
    '24 Hours Mart',
    'Pier 9',
    'B&V',
    'アフリカ食堂',
  ])('keeps %s whole', (name) => {
    expect(parseStoreName([name, 'Northgate', ...ITEM_ROWS])?.value).toBe(name);
  });

  test.each<[RowFixture[], string]>([
    [[buildLogo('BLUE'), buildLogo('HERON')], 'BLUE HERON'],
    [['Blue Heron', 'Restaurant'], 'Blue Heron Restaurant'],
    [['Blue Heron', '.', 'Restaurant'], 'Blue Heron Restaurant'],
    [['Heron Bread', '& Butter'], 'Heron Bread & Butter'],
  ])('joins %j', (rows, expected) => {
    expect(parseStoreName([...rows, ...ITEM_ROWS])?.value).toBe(expected);
  });

  test('prefers a logo to the first name', () => {
    expect(parseStoreName(['Northgate', buildLogo('Larkspur'), ...ITEM_ROWS])?.value).toBe('Larkspur');
  });

  test('skips noise that OCR has little confidence in', () => {
    expect(parseStoreName([buildLogo('Wmvu', 0.3), 'Larkspur', ...ITEM_ROWS])?.value).toBe('Larkspur');
  });

  test('limits the name to 100 characters', () => {
    expect(parseStoreName(['Larkspur'.repeat(20)])?.value).toHaveLength(100);
  });
});

describe('outside the header', () => {
  test.each([
    [['加盟店名 カワセミ'], 'カワセミ'],
    [['加盟店名', 'カワセミ'], 'カワセミ'],
    [['商户名称:翠鸟超市'], '翠鸟超市'],
    [['株式会社カワセミ'], '株式会社カワセミ'],
    [['カワセミ', '東京都港区芝浦9-9-9'], 'カワセミ'],
    [['カワセミをご利用いただきありがとうございます'], 'カワセミ'],
    [['Thanks for shopping at Larkspur!'], 'Larkspur'],
    [['www.larkspurfeedback.com'], 'larkspur'],
    [['© 2025 Larkspur. All rights reserved'], 'Larkspur'],
  ])('finds the name in the footer %j', (rows, expected) => {
    expect(parseStoreName([...ITEM_ROWS, ...rows])?.value).toBe(expected);
  });

  test.each(['Thank you for dining with us', 'heron@gmail.com', 'Powered by Tillware Inc'])(
    'finds no name in %s',
    (text) => {
      expect(parseStoreName([...ITEM_ROWS, text])).toBeNull();
    },
  );

  test('skips the addressee of a formal receipt', () => {
    expect(parseStoreName(['領収書', '株式会社ヒバリ|様', '¥4,400-', 'カワセミ', '港区芝浦9-9-9'])?.value).toBe(
      'カワセミ',
    );
  });

  test('skips a header that only names the city', () => {
    const rows = ['Cedar Falls', 'Cedar Falls, IA 50613', ...ITEM_ROWS, 'www.Larkspur.com'];

    expect(parseStoreName(rows)?.value).toBe('Larkspur');
  });
});

describe('spelling', () => {
  test.each<[string, RowFixture[], string]>([
    ['a misread logo', [buildLogo('Larkspvr'), 'Larkspur Northgate'], 'Larkspur'],
    ['a lost voicing mark', [buildLogo('ひはり工房'), 'ひばり工房駅前店'], 'ひばり工房'],
    ['a logo without its start', [buildLogo('HERON'), '9 Mill Road', 'Blue Heron'], 'Blue Heron'],
  ])('corrects %s from another row', (_, rows, expected) => {
    expect(parseStoreName([...rows, ...ITEM_ROWS])?.value).toBe(expected);
  });
});

test.each<[string, RowFixture[], boolean]>([
  ['above an address', ['Larkspur', '9 Mill Road', ...ITEM_ROWS], true],
  ['in large type near an address', [buildLogo('Larkspur'), 'Northgate', '9 Mill Road', ...ITEM_ROWS], true],
  ['that is merely in large type', [buildLogo('Larkspur'), ...ITEM_ROWS], false],
  ['that is merely first', ['Larkspur', ...ITEM_ROWS], false],
  ['that OCR has less confidence in', [buildLogo('Larkspur', 0.85), '9 Mill Road', ...ITEM_ROWS], false],
  ['from a website', [...ITEM_ROWS, 'www.larkspur.com'], false],
])('sets isConfident of a name %s', (_, rows, expected) => {
  expect(parseStoreName(rows)?.isConfident).toBe(expected);
});
