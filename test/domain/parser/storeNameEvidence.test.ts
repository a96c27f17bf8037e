import { buildLogo, parseRows, type RowFixture } from './receiptFixtures';

const JAPANESE_ITEM_ROWS = ['りんご|¥500', 'もも|¥300', '小計|¥800', '合計|¥800'];
const ENGLISH_ITEM_ROWS = ['TEA|3.20', 'BUN|1.10', 'SUBTOTAL|4.30', 'TOTAL|4.30', 'VISA|4.30'];
const PHONE_ROW = 'TEL 03-0000-0150';

function parseStoreName(rows: RowFixture[]) {
  return parseRows(rows).storeName;
}

describe('Japanese header', () => {
  test.each<[string, RowFixture[], string]>([
    [
      'prefers a name with a branch to an unconfirmed Latin logo',
      [buildLogo('Kawasenni'), 'カワセミ薬局 芝浦店'],
      'カワセミ薬局',
    ],
    ['removes a branch that follows a kind of business', ['カワセミ薬局芝浦駅前店'], 'カワセミ薬局'],
    ['does not split a katakana word', ['カワセミズ芝浦店', 'カワセミグループ会員募集'], 'カワセミズ芝浦店'],
    ["skips a payment service's logo", [buildLogo('PayPay'), 'クレジット売上票', 'カワセミ'], 'カワセミ'],
    ['skips a tagline above the logo', ['炭火焼レストラン', buildLogo('カワセミ')], 'カワセミ'],
    ['skips a tagline above a name and its branch', ['窯焼きピザのカフェ', 'カワセミ', '芝浦店'], 'カワセミ'],
    ['skips an addressee beside another cell', ['山田 様|No.', 'カワセミ'], 'カワセミ'],
    ['skips a description of the store', ['高級食パン専門店', 'カワセミ'], 'カワセミ'],
    ['skips the qualifier of a title', [buildLogo('医療費領収書'), 'カワセミ'], 'カワセミ'],
    ['skips an illegible logo', [buildLogo('力刀世三堂', 0.6), '芝浦店', '株式会社カワセミ'], '株式会社カワセミ'],
    ['skips logo noise', [buildLogo('に e'), buildLogo('ーー'), 'カワセミ'], 'カワセミ'],
    ['skips a shopping centre', ['港北モール', 'カワセミ'], 'カワセミ'],
    ['skips the English row of a bilingual label', ['加盟店名', 'MERCHANT', 'カワセミ'], 'カワセミ'],
  ])('%s', (_, rows, expected) => {
    expect(parseStoreName([...rows, PHONE_ROW, ...JAPANESE_ITEM_ROWS])?.value).toBe(expected);
  });
});

describe('Japanese footer', () => {
  test.each([
    ['a name with a branch', ['カワセミ 芝浦店', '担当 01', 'レジ 02'], 'カワセミ'],
    ['a kind of business', ['川蝉電鉄', '担当 01', 'レジ 02'], '川蝉電鉄'],
    ["the store's app", ['カワセミ公式アプリでお得', '担当 01', 'レジ 02'], 'カワセミ'],
    ['a taxi above its trade body', ['川蝉タクシー', '港個人タクシー協同組合', PHONE_ROW], '川蝉タクシー'],
    ['a company above its director', ['有限会社川蝉印刷', '代表取締役 山田一郎', PHONE_ROW], '有限会社川蝉印刷'],
  ])('reads the name from %s', (_, rows, expected) => {
    expect(parseStoreName([...JAPANESE_ITEM_ROWS, ...rows])?.value).toBe(expected);
  });

  test('does not take a serial number for the address', () => {
    expect(parseStoreName(['領収書', 'No.0042', '¥4,400-', 'カワセミ', PHONE_ROW])?.value).toBe('カワセミ');
  });
});

describe('English header', () => {
  test.each<[string, RowFixture[]]>([
    ['a title with a misread letter', [buildLogo('SALES RECE1PT')]],
    ['an offer', ['FREE MUFFIN', 'See back for details']],
    ['a name in another script', [buildLogo('翠鳥茶樓')]],
    ['a tagline', [buildLogo('A Family Tradition')]],
    ['two letters of a picture', ['wm']],
    ["a field's value", ['Server:|Dana Reed']],
    ['a bank', ['Northgate Bank']],
    ['an exclamation', ['Big Autumn Event!']],
    ['a slogan in capitals', ['BAKED FRESH DAILY.']],
  ])('skips %s', (_, rows) => {
    expect(parseStoreName([...rows, 'Larkspur', '9 Mill Road', ...ENGLISH_ITEM_ROWS])?.value).toBe('Larkspur');
  });

  test('skips a small row above the logo', () => {
    const rows = ['Hot Coffee Daily', buildLogo('Larkspur'), '9 Mill Road', ...ENGLISH_ITEM_ROWS];

    expect(parseStoreName(rows)?.value).toBe('Larkspur');
  });

  test.each(['Japanese Steakhouse', 'Cedar Market, Iowa', 'Market Street'])('skips %s below the name', (text) => {
    expect(parseStoreName(['Larkspur', { text, height: 28 }, ...ENGLISH_ITEM_ROWS])?.value).toBe('Larkspur');
  });

  test.each([
    ['Larkspur Cafe', 'Earn points at Larkspur'],
    ['Larkspur Ltd', 'Earn points at Larkspur'],
    ['Larkspur', 'hello@larkspur.net'],
  ])('prefers %s to the first name, given the footer %s', (name, text) => {
    expect(parseStoreName(['Northgate', name, ...ENGLISH_ITEM_ROWS, text])?.value).toBe(name);
  });

  test('skips an item below the address', () => {
    const rows = ['Larkspur', '9 Mill Road', buildLogo('Veggie Burger'), ...ENGLISH_ITEM_ROWS];

    expect(parseStoreName(rows)?.value).toBe('Larkspur');
  });

  test('prefers a trading name to its company', () => {
    expect(parseStoreName(['Northgate Pty Ltd', 'T/A Larkspur', ...ENGLISH_ITEM_ROWS])?.value).toBe('Larkspur');
  });
});

describe('isConfident', () => {
  test.each(['Download the Larkspur App', 'Larkspur values your opinion'])('is false for the name in %s', (text) => {
    expect(parseStoreName([...ENGLISH_ITEM_ROWS, text])).toMatchObject({ value: 'Larkspur', isConfident: false });
  });

  test.each(['LARKSPuR', 'Lark5pur', 'es LARK', 'MARKET'])('is false for the logo %s', (text) => {
    expect(parseStoreName([buildLogo(text), '9 Mill Road', ...ENGLISH_ITEM_ROWS])?.isConfident).toBe(false);
  });

  test.each([
    ['a branch', ['芝浦店', PHONE_ROW, ...JAPANESE_ITEM_ROWS]],
    ['a location below a lost logo', ['WHOLESALE', 'North Beach', '9 Mill Road', ...ENGLISH_ITEM_ROWS]],
    [
      'large type below a misread logo',
      ['4/', { text: 'North Beach', height: 30 }, '9 Mill Road', ...ENGLISH_ITEM_ROWS],
    ],
    ['an item below the date', ['0042', '02/17/2025', buildLogo('Veggie Burger'), ...ENGLISH_ITEM_ROWS]],
    ['an advertisement', [buildLogo('EARN WITH EVERY CUP'), '9 Mill Road', ...ENGLISH_ITEM_ROWS]],
  ])('is false for %s', (_, rows) => {
    expect(parseStoreName(rows)?.isConfident).toBe(false);
  });

  test('is false for a name at the middle level of a coarse scale, which still wins', () => {
    const rows = [{ text: 'Larkspur', confidence: 0.5 }, 'Northgate', '9 Mill Road', ...ENGLISH_ITEM_ROWS];

    expect(parseStoreName(rows)).toMatchObject({ value: 'Larkspur', isConfident: false });
  });

  test.each<[string, RowFixture[]]>([
    ['a company below the amounts', [...JAPANESE_ITEM_ROWS, '川蝉観光株式会社']],
    ['a kind of business', ['領収書', 'カワセミ食堂', PHONE_ROW, ...JAPANESE_ITEM_ROWS]],
    ['a name before its branch', ['カワセミ 芝浦店', ...JAPANESE_ITEM_ROWS]],
    ['a name after a greeting', [...ENGLISH_ITEM_ROWS, 'Thanks for shopping at Larkspur']],
  ])('is true for %s', (_, rows) => {
    expect(parseStoreName(rows)?.isConfident).toBe(true);
  });

  test('is false for a Latin logo on a Japanese receipt', () => {
    expect(parseStoreName([buildLogo('Kawasemi'), PHONE_ROW, ...JAPANESE_ITEM_ROWS])?.isConfident).toBe(false);
  });

  test.each([
    [[], false],
    [['カワセミ会員募集中'], true],
  ])('of a Japanese logo with the footer %j is %s', (rows, expected) => {
    expect(parseStoreName([buildLogo('カワセミ'), PHONE_ROW, ...JAPANESE_ITEM_ROWS, ...rows])?.isConfident).toBe(
      expected,
    );
  });
});
