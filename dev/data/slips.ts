import { format } from 'date-fns';

/** A row with a `value` has its `text` on the left. One without is centred. */
interface SlipRow {
  style: 'logo' | 'heading' | 'body' | 'caption' | 'total' | 'rule';
  text: string;
  value?: string;
}

/** A page that is drawn when its data set is loaded, so that it shows the values of its record. */
export type Slip = SlipRow[];

export type SlipItem = [name: string, price: number];

interface SlipContent {
  printedName: string;
  date: Date;
  items: SlipItem[];
}

const RULE: SlipRow = { style: 'rule', text: '' };

function formatYen(amount: number): string {
  return `¥${amount.toLocaleString('ja')}`;
}

function buildOpeningRows(heading: string, { printedName, date, items }: SlipContent): Slip {
  return [
    { style: 'logo', text: printedName },
    { style: 'heading', text: heading },
    { style: 'body', text: format(date, 'yyyy年M月d日'), value: 'レジ02' },
    RULE,
    ...items.map(([text, price]): SlipRow => ({ style: 'body', text, value: formatYen(price) })),
    RULE,
  ];
}

export function buildReceiptSlip(
  content: SlipContent,
  { totalMinor, taxMinor, isRefund }: { totalMinor: number; taxMinor: number; isRefund: boolean },
): Slip {
  return [
    ...buildOpeningRows(isRefund ? '返 品' : '領 収 書', content),
    { style: 'body', text: '小計', value: formatYen(totalMinor) },
    { style: 'caption', text: '(内消費税等', value: `${formatYen(taxMinor)})` },
    { style: 'total', text: isRefund ? '返金合計' : '合計', value: formatYen(totalMinor) },
    { style: 'body', text: 'クレジット', value: formatYen(totalMinor) },
    { style: 'caption', text: '点数', value: `${content.items.length}点` },
    RULE,
    { style: 'caption', text: 'またのご利用をお待ちしております' },
  ];
}

export function buildWarrantySlip(content: SlipContent): Slip {
  return [
    ...buildOpeningRows('保 証 書', content),
    { style: 'total', text: '保証期間', value: '1年' },
    { style: 'body', text: '保証書番号', value: '0142-0309' },
    { style: 'body', text: '修理受付', value: '03-0000-0142' },
    RULE,
    { style: 'caption', text: '修理の際は本書をお持ちください' },
    { style: 'caption', text: '本書は再発行いたしません' },
  ];
}

export function getSlipText(slip: Slip): string {
  return slip
    .filter(({ style }) => style !== 'rule')
    .map(({ text, value }) => (value ? `${text} ${value}` : text))
    .join('\n');
}
