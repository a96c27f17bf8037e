import { compileKeywords } from '../text';

/** Titles of the document and of its copies. */
export const TITLE_KEYWORDS = compileKeywords({
  anywhere: `領収, 収書, 収証, 領取, レシート, 明細, 売上票, 利用票, 伝票, 買上票, 計算書, 精算書, 請求書, 納品書,
    証明, 客様, 控え, 再発行, 印紙, 税務署, 发票, 小票, 结账单, 结算单, 预结单, 签购单, 销售单, 收据, 凭证, 存根,
    顾客联, 税务, 外卖, receipt, invoice, customer copy, merchant copy, cardholder, guest check, guest copy,
    duplicate, reprint, cash bill, cash sale, sales slip, transaction record`,
  whole: `領, 収, 証, 領証, 領書, 売上, 様, 上様, 免税, クレジット, イートイン, テイクアウト, 店内, 持ち帰り, 堂食,
    bill, sale, sales, copy, original, purchase, dine in, eat in, take out, take away, to go, for here, carry out,
    drive thru, delivery, pick up, paid, posted, approved, tax free, the`,
});

/** Greetings, notices and advertising. */
export const MESSAGE_KEYWORDS = compileKeywords({
  anywhere: `ありがと, 有難, 有り難, ござい, いらっしゃ, ください, 下さい, します, ります, ません, ました, 来店,
    毎度, 買上, 買い上, 営業時, 営業中, 定休, 無休, 募集, キャンペーン, クーポン, アプリで, アプリが, アプリを, 公式,
    ポイント, 検索, 限定, 上記, 開催, 実施, お得, 返品, 欢迎, 谢谢, 惠顾, thank, welcome, please, survey, feedback,
    chance, tell us, how did, how was, how are, gift card, rules, come again, formerly, follow us, visit us, join us,
    call us, save money, for less, low price, open daily, store hours, opening hours, business hours, open 24,
    for details, return policy, refund, terima kasih, powered by, now hiring, sign up, download, buy one, get one,
    valid at, valid for, expires`,
  suffix: 'です, ます',
  whole: 'win',
});

/** Labels of the other data in a receipt's header. */
export const FIELD_LABEL_KEYWORDS = compileKeywords({
  anywhere: `番号, 登録, 担当, 責任, 日時, 日付, 取引, 金額, 税抜, 税率, 消費税, 割引, 加盟店, 合計, 小計, 内訳,
    单号, 识别号, 代码, 号码, 收银, 地址, 日期, 时间, 机号, 桌号, cashier, server, manager, operator, company no,
    company reg, registration, VAT number, order no, order number, description, qty, subtotal, guest number`,
  prefix: 'レジ, 但, GST, ABN, email, website',
  whole: `order, table, check, date, time, store, guest, guests, item, items, price, total, tel, phone, fax, no,
    merchant, product, each, bill to, bill no, terminal, telephone, RM, amount, cash, member, VAT, address`,
});

// Kinds of shop that end in 店, as the name of a branch does.
const SHOP_TYPES = `商店, 書店, 青果店, 精肉店, 鮮魚店, 酒店, 米店, 花店, 茶店, 百貨店, 珈琲店, 菓子店, パン店,
  料理店, 専門店, 金物店, 文具店, 時計店, 電器店, 薬店, 飯店, 売店, 便利店, 饭店, 药店`;

const BUSINESS_TYPES = `${SHOP_TYPES}, 書房, 薬局, 薬品, くすり, クスリ, ドラッグ, スーパー, マーケット, マート,
  ストア, ホームセンター, 食堂, 喫茶, 珈琲, コーヒー, カフェ, レストラン, ベーカリー, 居酒屋, 酒場, 寿司, 焼肉,
  ラーメン, うどん, 工房, 本舗, 商会, 電器, 電機, ホテル, 旅館, 温泉, タクシー, 交通, 鉄道, 病院, 医院, 歯科,
  クリニック, 郵便, 美術館, 博物館, 水族館, 超市, 商场, 百货, 餐厅, 药房, 小吃, 咖啡, 火锅, restaurant, restoran,
  ristorante, cafe, coffee, bakery, bistro, grill, grille, kitchen, diner, deli, pizza, pizzeria, sushi, burger,
  seafood, tavern, steakhouse, brewing, cuisine, market, supermarket, superstore, supercenter, supercentre, mart,
  foods, grocer, grocery, wholesale, pharmacy, hardware, stationery, books, bookstore, florist, gift, hotel, shop,
  kedai, pasaraya, perniagaan, syarikat, enterprise, trading, marketing`;

export const SHOP_TYPE_SUFFIX_KEYWORDS = compileKeywords({ suffix: SHOP_TYPES });
export const BUSINESS_TYPE_SUFFIX_KEYWORDS = compileKeywords({ suffix: BUSINESS_TYPES });

export const BUSINESS_TYPE_KEYWORDS = compileKeywords({
  anywhere: BUSINESS_TYPES,
  suffix: '屋, 堂, 亭, 庵, 院, 館, bar, pub, inn',
});

/** Words that do not identify a store on their own. */
export const GENERIC_NAME_KEYWORDS = compileKeywords(
  {
    anywhere: `${BUSINESS_TYPES}, 免税, 調剤, 株式会社, 有限会社, super, express, bar, and, store, company, co, ltd,
      sdn, bhd, M sdn`,
  },
  'g',
);
