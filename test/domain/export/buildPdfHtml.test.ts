import { buildPdfHtml, type PdfPage } from '@/domain/export/buildPdfHtml';

const LABELS = {
  title: 'Receipt',
  date: 'Date',
  total: 'Total',
  tags: 'Tags',
  memo: 'Memo',
  addedAt: 'Added',
  missingImage: 'No image',
  disclaimer: 'Keep the original & check it.',
};
const PAGE: PdfPage = {
  storeName: 'Corner Market',
  date: 'March 4, 2025',
  total: '¥1,280',
  currency: 'JPY',
  tags: '',
  memo: '',
  addedAt: 'Mar 4, 2025, 12:00',
  imageBase64: '/9j/2Q==',
};

function buildHtml(values: Partial<PdfPage>): string {
  return buildPdfHtml([{ ...PAGE, ...values }], LABELS, 'en');
}

test.each(['storeName', 'date', 'total', 'currency', 'tags', 'memo', 'addedAt'])('escapes %s', (fieldName) => {
  const html = buildHtml({ [fieldName]: '髙島屋 <A&B> "1"' });

  expect(html).toContain('髙島屋 &lt;A&amp;B&gt; &quot;1&quot;');
  expect(html).not.toContain('<A&B>');
});

test.each([
  ['/9j/2Q==', '<figure><img src="data:image/jpeg;base64,/9j/2Q==" alt=""></figure>'],
  [null, '<figure>No image</figure>'],
])('renders imageBase64=%s', (imageBase64, expectedHtml) => {
  expect(buildHtml({ imageBase64 })).toContain(expectedHtml);
});

test('omits the label of an empty value', () => {
  expect(buildHtml({ memo: '' })).not.toContain('Memo');
});

test.each([
  ['a short memo keeps its line breaks', 'one\ntwo', 'multiline'],
  ['a long memo is set in small type', 'あ'.repeat(1000), 'compact multiline'],
  ['a memo of many lines loses its line breaks', 'a\n'.repeat(500), 'compact'],
])('%s', (_description, memo, expectedClassName) => {
  expect(/Memo<\/dt><dd class="(.*?)"/.exec(buildHtml({ memo }))?.[1]?.trim()).toBe(expectedClassName);
});

test('ends each page with the disclaimer', () => {
  const html = buildPdfHtml([PAGE, PAGE, PAGE], LABELS, 'en');

  expect(html.match(/<footer>Keep the original &amp; check it\.<\/footer>/g)).toHaveLength(3);
});

test('declares the language, which selects the Han glyph forms', () => {
  expect(buildPdfHtml([PAGE], LABELS, 'zh-Hans')).toMatch(/^<!DOCTYPE html>\n<html lang="zh-Hans">/);
});
