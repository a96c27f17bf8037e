import { buildReceiptText } from '@/domain/parser/rows';

import { buildLines, buildLogo, parseDocument, parseRows, type RowFixture } from './receiptFixtures';

describe('the seller of an English invoice', () => {
  test.each<[string, RowFixture[]]>([
    ['beside the buyer', ['Bill to|Larkspur', 'Reed Design LLC|9 Mill Road', '4 High Street']],
    ['below the buyer', ['Bill To:', 'Dana Reed', 'Reed Design LLC', '4 High Street', 'Larkspur']],
    ['under its label', ['Reed Design LLC|From', '4 High Street|Larkspur', '|9 Mill Road']],
    ['above a remittance slip', ['Larkspur', '9 Mill Road', 'Tea|$20.00', 'REMITTANCE', 'To: Larkspur']],
    ['directly above its address', ['INVOICE', 'Spring Project', 'Winter Project|Larkspur', '|9 Mill Road']],
    ['in the title', [buildLogo('Receipt from Larkspur'), 'Workshop Ticket']],
    ['below a heading', [buildLogo('INVOICE'), 'Spring Project', 'Larkspur', '9 Mill Road']],
    [
      'with the phone number',
      ['INVOICE', 'Reed Design|Larkspur', '4 High Street|9 Mill Road', '|(503) 555-0150', '|hello@larkspur.net'],
    ],
  ])('is read %s', (_, rows) => {
    expect(parseDocument([...rows, 'Total|$20.00']).storeName?.value).toBe('Larkspur');
  });

  test('is not a table heading or a stamp', () => {
    expect(parseDocument([buildLogo('PAID'), 'Description|Unit price', 'Total|$20.00']).storeName).toBeNull();
  });
});

describe('the seller of a Japanese invoice', () => {
  test.each([
    ['beside the addressee', ['ヒバリ株式会社 御中|カワセミ設計']],
    ['below 御中 on a row of its own', ['ヒバリ株式会社', '御 中', '|カワセミ設計']],
    ["beside a person's company", ['ヒバリ株式会社', '山田 太郎 様|カワセミ設計']],
    ['under its label', ['請求先|請求元', 'ヒバリ株式会社|カワセミ設計']],
    ['with the registration number', ['ヒバリ企画|カワセミ設計', '港区芝1-1-1|港区芝浦9-9-9', '|T8000000000001']],
  ])('is read %s', (_, rows) => {
    expect(parseDocument([buildLogo('請求書'), ...rows, '合計|¥11,000']).storeName?.value).toBe('カワセミ設計');
  });
});

test.each([
  ['its English name', '川蝉設計株式会社', 'Kawasemi Design Inc.'],
  ['its owner', '川蝉設計事務所', '山田 花子'],
])('reads a seller that has %s above the address', (_, name, text) => {
  expect(parseDocument(['請求書', name, text, '港区芝浦9-9-9', '合計|¥11,000']).storeName?.value).toBe(name);
});

test("reads the store from an order page's link above the items", () => {
  expect(parseRows(['订单详情', '云雀快递', '翠鸟果园 >', '脐橙|¥22.90']).storeName?.value).toBe('翠鸟果园');
});

test('reads an invoice that is as narrow as a slip', () => {
  const rows = ['云雀设计有限公司', '价税合计|¥226.00', '翠鸟文具有限公司'];

  expect(parseRows(rows).storeName?.value).toBe('翠鸟文具有限公司');
});

describe('a 发票', () => {
  const TOTAL_ROWS = ['合 计|¥200.00|¥26.00', '价税合计(大写)|贰佰贰拾陆圆整|(小写)¥226.00'];

  test.each([
    ['beside the buyer', ['名称:云雀设计有限公司|名称:翠鸟工作室']],
    ['below the buyer', ['名 称: 云雀设计有限公司', '纳税人识别号:', '名 称: 翠鸟工作室']],
    ['beside a blank buyer', ['名称:|名称:翠鸟工作室']],
    ['above the buyer on a narrow form', ['销售方名称 翠鸟工作室', '购买方名称 云雀设计有限公司']],
  ])('has its seller read %s', (_, rows) => {
    expect(parseDocument(['电子发票', ...rows, ...TOTAL_ROWS]).storeName?.value).toBe('翠鸟工作室');
  });

  test('has its last company taken for the seller when the labels are lost', () => {
    const rows = ['电子发票', '云雀设计有限公司', ...TOTAL_ROWS, '翠鸟文具有限公司', '东湖银行股份有限公司'];

    expect(parseDocument(rows).storeName?.value).toBe('翠鸟文具有限公司');
  });

  test('has 价税合计 as its total, and the last column of 合计 as its tax', () => {
    expect(parseDocument(TOTAL_ROWS)).toMatchObject({
      totalMinor: { value: 22600, isConfident: true },
      taxMinor: { value: 2600 },
    });
  });
});

describe('columns', () => {
  test('does not take the text of another column for a part of the total label', () => {
    const rows = ['もも||¥20,000', '振込手数料はご負担ください。|合計|¥11,000'];

    expect(parseDocument(rows).totalMinor?.value).toBe(11000);
  });

  test('labels a date by the heading of its column', () => {
    const rows = ['Due date|Invoice date', 'Mar 9, 2025|Feb 7, 2025'];

    expect(parseDocument(rows).transactionDate).toMatchObject({ value: '2025-02-07', alternatives: [] });
  });
});

describe('a payment screen', () => {
  const SCREEN_ROWS = [
    '中国移动|12:31',
    '账单详情',
    '翠鸟面馆',
    '-27.00',
    '交易成功',
    '订单金额|30.00',
    '商家优惠|-3.00',
  ];

  test('has the amount paid as its total, not the list price', () => {
    expect(parseRows(SCREEN_ROWS).totalMinor).toMatchObject({ value: 2700, isConfident: true });
  });

  test.each([
    ['above the amount', SCREEN_ROWS, '翠鸟面馆'],
    ['in the title of a transfer', ['扫二维码付款-给翠鸟面馆', '-27.00', '当前状态|支付成功'], '翠鸟面馆'],
    ['beside its label', ['-27.00', '当前状态|支付成功', '商户全称|翠鸟面馆'], '翠鸟面馆'],
    ['above its branch and the date', ['カワセミ', '芝浦店', '2025年2月7日', '780円', '支払い完了'], 'カワセミ'],
    ['below the amount', ['支付成功', '¥27.00', '翠鸟面馆|¥30.00'], '翠鸟面馆'],
    ['instead of a masked person', ['翠鸟面馆', '-27.00', '交易成功', '收款方全称|**强(个人)'], '翠鸟面馆'],
    ['before に支払い', ['カワセミに支払い', '1,280円', '支払い完了'], 'カワセミ'],
  ])('has its store read %s', (_, rows, expected) => {
    expect(parseRows(rows).storeName?.value).toBe(expected);
  });

  test('has a confident store without a kind of business', () => {
    expect(parseRows(['账单详情', '翠鸟出行', '-27.00', '交易成功']).storeName?.isConfident).toBe(true);
  });

  test('has no store when only an advertisement names one', () => {
    expect(parseRows(['支付成功', '¥27.00', '收款方', '云雀咖啡']).storeName).toBeNull();
  });
});

describe('a character that a PDF encodes as a radical', () => {
  const ROWS = ['\u2ed8\u2ee6文具有限公司'];

  test('is an ordinary character in the store name', () => {
    expect(parseRows(ROWS).storeName?.value).toBe('青鸟文具有限公司');
  });

  test('is an ordinary character in the searchable text', () => {
    expect(buildReceiptText(buildLines(ROWS))).toBe('青鸟文具有限公司');
  });
});
