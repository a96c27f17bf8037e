import type { CalendarDate } from '@/domain/records';

import type { Random } from './random';
import type { GeneratedCurrency } from './storeCategories';

interface Purchase {
  storeName: string;
  /** Unique to the store, since the app recognizes a store by its phone number. */
  phoneSuffix: string;
  date: CalendarDate;
  currency: GeneratedCurrency;
  items: { name: string; priceMinor: number }[];
  totalMinor: number;
}

// Each template has 24 rows besides {items}. "|" separates rows.
const JAPANESE_TEMPLATE =
  '{store}|東京都世田谷区若葉1-2-3|TEL 03-0000-{phone}|登録番号 T000000000{phone}|営業時間 9:00~21:00|領 収 書|' +
  '{date} {time}|レジ{register} 担当 山田|取引No.{serial}|{items}|小計 ¥{total}|(10%対象 ¥{total})|(内消費税等 ¥{tax})|' +
  '合計 ¥{total}|お預り ¥{tender}|お釣り ¥{change}|お買上点数 {count}点|会員番号 ****0427|今回ポイント {count}P|' +
  '累計ポイント {points}P|上記正に領収いたしました|返品・交換にはレシートが必要です|印字面を内側に折って保管してください|' +
  'お買い上げありがとうございます|またのご来店をお待ちしております';
const ENGLISH_TEMPLATE =
  '{store}|214 Alder Street|City Center|TEL 503-555-{phone}|OPEN DAILY 8AM-9PM|SALES RECEIPT|{date} {time}|' +
  'REG {register} CASHIER SAM|TRANS {serial}|{items}|SUBTOTAL {net}|TAX {tax}|TOTAL {total}|CASH {tender}|' +
  'CHANGE {change}|ITEMS SOLD {count}|MEMBER ****0427|POINTS EARNED {count}|POINTS BALANCE {points}|' +
  'Keep this receipt for returns|No refunds on sale items|Tell us about your visit|SURVEY CODE {serial}|THANK YOU|CUSTOMER COPY';
const CHINESE_TEMPLATE =
  '欢迎光临|{store}|上海市静安区青禾路18号|电话 021-0000-{phone}|营业时间 8:00-22:00|销售小票|{date} {time}|' +
  '机号 {register} 收银员 王|单号 {serial}|品名 金额|{items}|件数 {count}|小计 {total}|合计 ¥{total}|支付方式 现金|' +
  '实收 {tender}|找零 {change}|会员卡号 ****0427|本次积分 {count}|累计积分 {points}|退换货请出示小票|' +
  '如需发票请到服务台|钱款请当面点清|谢谢惠顾|欢迎再次光临';
const TEMPLATES = { JPY: JAPANESE_TEMPLATE, USD: ENGLISH_TEMPLATE, EUR: ENGLISH_TEMPLATE, CNY: CHINESE_TEMPLATE };

/** Returns the printed rows of `purchase`, in the format of `Receipt.ocrRaw`. */
export function generateReceiptText(purchase: Purchase, random: Random): string {
  const { storeName, phoneSuffix, date, currency, items, totalMinor } = purchase;
  const formatAmount = (minor: number): string =>
    currency === 'JPY' ? String(minor).replace(/(\d)(\d{3})$/, '$1,$2') : (minor / 100).toFixed(2);
  const taxMinor = Math.floor(totalMinor / 11);
  const tenderMinor = Math.ceil(totalMinor / 1000) * 1000;
  const values: Record<string, string | number> = {
    store: storeName,
    phone: phoneSuffix,
    date: date.replaceAll('-', '/'),
    time: `${random.getInteger(10, 20)}:${random.getInteger(10, 59)}`,
    register: random.getInteger(1, 8),
    serial: random.getInteger(100_000, 999_999),
    points: random.getInteger(20, 4000),
    items: items.map(({ name, priceMinor }) => `${name} ${formatAmount(priceMinor)}`).join('|'),
    count: items.length,
    net: formatAmount(totalMinor - taxMinor),
    tax: formatAmount(taxMinor),
    total: formatAmount(totalMinor),
    tender: formatAmount(tenderMinor),
    change: formatAmount(tenderMinor - totalMinor),
  };
  return TEMPLATES[currency].replace(/\{(\w+)\}/g, (_, name: string) => String(values[name])).replaceAll('|', '\n');
}
