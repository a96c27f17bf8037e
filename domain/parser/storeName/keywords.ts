import { compileKeywords } from '../text';

/** Titles of the document and of its copies. */
export const TITLE_KEYWORDS = compileKeywords({
  anywhere: `領収, 収書, 収証, 領取, レシート, 明細, 売上票, 利用票, 伝票, 買上票, 計算書, 精算書, 請求書, 納品書,
    証明, 客様, 控え, 再発行, 印紙, 税務署, 发票, 小票, 结账单, 结算单, 预结单, 签购单, 销售单, 收据, 凭证, 存根,
    顾客联, 税务, 外卖, cardholder, guest check, guest copy, reprint, cash bill, cash sale, sales slip,
    transaction record, 会計票, 預り票, 預かり票, 引換券, 账单, 消费单`,
  whole: `領, 収, 証, 領証, 領書, 売上, 様, 上様, 免税, クレジット, イートイン, テイクアウト, 店内, 持ち帰り, 堂食,
    bill, sale, sales, copy, original, purchase, dine in, eat in, take out, take away, to go, for here, carry out,
    drive thru, delivery, pick up, paid, posted, approved, tax free, the, 診療費, 医療費, 調剤, 控, お持ち帰り,
    店内飲食, self checkout`,
  approximate: 'クレジットカード, receipt, invoice, duplicate, customer copy, merchant copy',
});

/** Greetings, notices and advertising. */
export const MESSAGE_KEYWORDS = compileKeywords({
  anywhere: `ありがと, 有難, 有り難, ござい, いらっしゃ, ください, 下さい, します, ります, ません, ました, 来店, 毎度,
    買上, 買い上, 営業時, 営業中, 定休, 無休, 募集, キャンペーン, クーポン, アプリで, アプリが, アプリを, 公式,
    ポイント, 検索, 限定, 上記, 開催, 実施, お得, 返品, 欢迎, 谢谢, 惠顾, thank, please, survey, feedback, chance,
    tell us, how did, how was, how are, gift card, rules, come again, formerly, follow us, visit us, join us, call us,
    low price, open daily, store hours, opening hours, business hours, open 24, for details, return policy, refund,
    terima kasih, powered by, now hiring, sign up, download, buy one, get one, valid at, valid for, expires,
    call again, see back, to win, ようこそ, いただけ, アンケート, 受付, 好評, 発売`,
  suffix: 'です, ます, for less',
  whole: 'win',
  approximate: 'ありがとう, いらっしゃいませ, 営業時間, thank you, welcome',
});

/** Labels of the other data in a receipt's header. */
export const FIELD_LABEL_KEYWORDS = compileKeywords({
  anywhere: `番号, 登録, 担当, 責任, 日時, 日付, 取引, 金額, 税抜, 税率, 消費税, 割引, 加盟店, 合計, 小計, 内訳, 单号,
    识别号, 代码, 号码, 收银, 地址, 日期, 时间, 机号, 桌号, cashier, server, manager, operator, company no,
    company reg, registration, VAT number, order no, order number, description, qty, subtotal, guest number, 代表者,
    取締役, 発行, 単価, 数量, テーブル, 人数, 取餐, 支付, 流水号, 订单`,
  prefix: 'レジ, 但, 店長, 院長, GST, ABN, email, website',
  whole: `order, table, check, date, time, store, guest, guests, item, items, price, total, tel, phone, fax, no,
    merchant, product, each, bill to, bill no, terminal, telephone, RM, amount, cash, member, VAT, address`,
});

// Kinds of shop that end in 店, as the name of a branch does.
const SHOP_TYPES = `商店, 書店, 青果店, 精肉店, 鮮魚店, 酒店, 米店, 花店, 茶店, 百貨店, 珈琲店, 菓子店, パン店, 料理店,
  専門店, 金物店, 文具店, 時計店, 電器店, 薬店, 飯店, 売店, 総本店, 便利店, 饭店, 药店`;

// Kinds of business that end the name of a chain, so that a branch can follow them without a space.
const CHAIN_TYPES = `書店, 書房, 商店, 薬局, 薬品, ドラッグ, マート, ストア, 食堂, 珈琲, コーヒー, バーガー, 製麺,
  電器, 電機, デンキ, カメラ, タクシー, 交通, レンタカー, 石油, 運輸, 超市, 百货, 药房, 咖啡, 火锅, 酒店`;

const BUSINESS_TYPES = `${SHOP_TYPES}, ${CHAIN_TYPES}, くすり, クスリ, スーパー, マーケット, ホームセンター, 喫茶,
  カフェ, レストラン, ビストロ, ダイニング, キッチン, ベーカリー, 居酒屋, 酒場, 寿司, 焼肉, ラーメン, うどん, 工房,
  本舗, 商会, サロン, 美容室, クリーニング, ホテル, 旅館, 温泉, 道の駅, 鉄道, 電鉄, 地下鉄, 高速道路, 駐車場,
  パーキング, 病院, 医院, 歯科, クリニック, 郵便, 役所, 美術館, 博物館, 水族館, 動物園, シネマ, 商场, 餐厅, 小吃,
  restaurant, restoran, ristorante, trattoria, taqueria, cantina, brasserie, cafe, coffee, espresso, bakery, bistro,
  grill, grille, kitchen, diner, deli, eatery, pizza, pizzeria, sushi, burger, BBQ, seafood, tavern, steakhouse,
  brewing, brewery, cuisine, market, supermarket, superstore, supercenter, supercentre, mart, foods, grocer, grocery,
  liquor, wholesale, pharmacy, hardware, stationery, books, bookstore, florist, gift, salon, hotel, motel, shop, kedai,
  pasaraya, perniagaan, syarikat, enterprise, trading, marketing`;

export const CHAIN_TYPE_SUFFIX_KEYWORDS = compileKeywords({ suffix: CHAIN_TYPES });
export const SHOP_TYPE_SUFFIX_KEYWORDS = compileKeywords({ suffix: SHOP_TYPES });
export const BUSINESS_TYPE_SUFFIX_KEYWORDS = compileKeywords({ suffix: BUSINESS_TYPES });

export const BUSINESS_TYPE_KEYWORDS = compileKeywords({
  anywhere: BUSINESS_TYPES,
  suffix: '屋, 堂, 亭, 庵, 院, 館, 軒, bar, pub, inn',
});

/** Words that do not identify a store on their own. */
export const GENERIC_NAME_KEYWORDS = compileKeywords(
  {
    anywhere: `${BUSINESS_TYPES}, 免税, 調剤, 化粧品, ファーマーズ, 所, 処, 屋, 株式会社, 有限会社, super, express,
      extra, farmers, bar, and, store, company, co, ltd, sdn, bhd, M sdn`,
  },
  'g',
);

/** Endings of the name of a branch, or of the shopping centre that houses it. */
export const BRANCH_KEYWORDS = compileKeywords({
  suffix: '店, 営業所, 事業所, 事業部, 支社, 売場, 改札内, モール, プラザ, shopping center, shopping centre',
});

/** Titles of the slip that a card terminal prints. */
export const CARD_SLIP_KEYWORDS = compileKeywords({ anywhere: '売上票, 签购单' });

/** Mail providers, social networks and payment processors, whose names a receipt carries besides the store's. */
export const THIRD_PARTY_KEYWORDS = compileKeywords({
  anywhere: `gmail, yahoo, hotmail, outlook, icloud, facebook, instagram, twitter, yelp, tripadvisor, google,
    powered by, .gov.cn, カード, ペイメント, 銀行, 购买方`,
});

/** Form printers, trade bodies and banks. Such a name is the store only when there is no other. */
export const INSTITUTION_KEYWORDS = compileKeywords({
  suffix: '印制, 公司制, 承印, タクシー協同組合, タクシーセンター, 協会, 連合会, bank, payments, merchant services',
});
