import { compileKeywords, splitKeywords } from '../text';

export const TOTAL_KEYWORDS = compileKeywords({
  anywhere: `合計, 総計, 総額, お買上, 買上, お買い上げ, 領収額, 領収金額, 請求額, 請求金額, お会計, 御会計, 精算額,
    精算金額, 注文金額, 患者負担, 自己負担, 部負担金, 应付, 应收, 实付, 总金额, 总价, 共计, 消费金额, 实际支付, total,
    amount due, amt due, balance, bal due, to pay, payable, to be paid, payment due`,
  whole: `due, tot, ttl, chk ttl, TL, bal, nett, net amount, net amt, nett amount, pay amount, pay this amount, 会計,
    税込計, 税込金額, 負担額, 負担金`,
});
/** Total labels that contain a tax keyword. On a 发票, 小写 marks the total in digits beside the one in words. */
export const GROSS_TOTAL_KEYWORDS = compileKeywords({ anywhere: '价税合计', suffix: '小写', whole: '税込, 税込み' });
/** Total labels that contain a payment keyword. */
export const AMOUNT_DUE_KEYWORDS = compileKeywords({ anywhere: '实际支付, 应付, 实付, to pay, to be paid, due' });
/** Words that may accompany a total keyword without changing what it means. */
export const TOTAL_QUALIFIER_KEYWORDS = compileKeywords({
  anywhere: `金額, 額, 計, 総, お, ご, 御, げ, 支払, 取引, 今回, 利用, 売上, 注文, 料金, 円, 元, 款, 费用, 订单, 大写,
    人民币, grand, final, net, nett, gross, order, receipt, invoice, bill, check, ticket, transaction, sale, sales,
    purchase, refund, amount, amt, due, your, the, is, in, of, now, for, please, owing, charges, fare, cost, price,
    take out, take away, eat in, dine in, to go, drive thru, RM, MYR, USD, CAD, AUD, GBP, EUR, JPY, RMB`,
});
/** Labels that state the total on a slip without a total row, and something else on other receipts. */
export const GENERIC_AMOUNT_KEYWORDS = compileKeywords({
  anywhere: '金額, 料金, 運賃, 代金, 利用額, チャージ額, 车费, 票价, amount',
  whole: '金, amt, fare, sale, fuel sale, purchase, fee',
});
/** Labels of the sum that was paid, which a register can print in place of a total. */
export const SETTLEMENT_KEYWORDS = compileKeywords({
  anywhere: `現計, 信計, 支払額, 支払金額, 支払合計, 支払い額, 支払い金額, 支払い合計, 实收, 支付金额, 付款金额,
    total paid, amount paid`,
});
export const PAYMENT_KEYWORDS = compileKeywords({
  anywhere: `現計, 信計, 信用, 支払, 決済, クレジット, カード, 電子マネー, 交通系, 商品券, 金券, ペイ, 支付, 付款, 扣款,
    微信, 银联, 银行卡, 刷卡, Suica, PASMO, ICOCA, WAON, nanaco, visa, master, amex, American Express, debit, credit,
    EFTPOS, interac, contactless, payment, paid`,
  suffix: 'card, pay, tend, Edy',
  whole: 'EFT, MC, deposit, ご入金, ご入金額',
});

/** By role; the first match wins. All outrank a total keyword in the same label: 税合計, お預り合計, TOTAL SAVINGS. */
export const NON_TOTAL_KEYWORDS = {
  // Points and vouchers that settle a part of the total.
  redemption: compileKeywords({
    anywhere: 'ポイント利用, 利用ポイント, ポイント支払, ポイント充当, ポイント値引, 积分抵, voucher, redeem',
  }),
  unrelated: compileKeywords({
    anywhere: `点数, 個数, 品数, 数量, 件数, 枚数, 人数, ポイント, 残高, 残額, 累計, 年間, 今月, 前回, 総医療費,
      医療費総額, 保険合計, 宿泊税, 入湯税, ガソリン税, 軽油税, 番号, 単価, 单价, 积分, 余额, 卡号, 单号, qty, quantity,
      total item, number of, no of, items sold, item count, points, reward, remaining, available, card balance,
      account balance, new balance, previous, opening, closing, year to date, taxable, supplies, eligible, qualifying,
      suggested, chance`,
  }),
  // The amount that one tax rate applies to. OCR often misreads the first character of 対象.
  taxBase: compileKeywords({ anywhere: '対象, 寸象, 象額', whole: '象' }),
  change: compileKeywords({
    anywhere: '釣, おつり, つり銭, 找零, 找回, 找赎, change, chng, cash back',
    whole: 'cg, chg',
  }),
  subtotal: compileKeywords({
    anywhere: `小計, 税抜, 本体, 商品計, 商品合計, 商品代金, 割引前, 値引前, 原价, 商品总, 不含税, subtotal, sub ttl,
      subtl, excl, before, pre tax, ex tax, ex GST, exc GST, ex VAT, exc VAT, without`,
    whole: '小, sbtl, s total, net sales, items, merchandise',
  }),
  discount: compileKeywords({
    anywhere: '値引, 割引, クーポン, 還元, 免税額, 源泉, 优惠, 折扣, 立减, 抹零, disc, coupon, promo, saving, saved',
  }),
  rounding: compileKeywords({ anywhere: '端数, rounding, round adj, adjustment', prefix: 'round, rnd' }),
  tax: compileKeywords({
    anywhere: '税, tax, GST, HST',
    prefix: 'VAT, JCT, PST, QST, SST, TPS, TVQ',
    suffix: 'VAT, PST',
  }),
  surcharge: compileKeywords({
    anywhere: `サービス料, 奉仕料, 手数料, 送料, 服务费, 配送费, 附加费, service charge, service chg, service fee,
      serv charge, serv chg, svc, gratuity, surcharge, delivery, shipping`,
    prefix: 'tip',
    suffix: 'tip, tips, service',
  }),
  cash: compileKeywords({ anywhere: '預, あずかり, 現金, 投入, 实收, 收款, cash, tender, received', whole: 'tend' }),
};

/** The labels that are also recognized with one character misread, lost or added. */
export const COMMON_LABELS = splitKeywords(`total, subtotal, grand total, total due, total amount, total paid,
  order total, amount, amount due, balance, balance due, change, change due, sales tax, total tax, 合計金額, 総合計,
  領収金額, お買上計, お買上合計, ご請求額, ご請求金額, お預り, お預かり, お預り合計, お釣り, 消費税, 内消費税等`);
