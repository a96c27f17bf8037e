import { compileKeywords, compileWords } from '../text';

/** Titles of the document and of its copies, and the text of stamps. */
export const isTitle = compileWords({
  anywhere: `領収, 収書, 収証, 領取, レシート, 明細, 売上票, 利用票, 伝票, 買上票, 計算書, 精算書, 請求書, 納品書, 証明,
    客様, 控え, 再発行, 印紙, 税務署, 会計票, 預り票, 預かり票, 詳細, 履歴, 完了, 发票, 小票, 结账单, 结算单, 预结单,
    签购单, 销售单, 消费单, 行程单, 收据, 票据, 凭证, 存根, 顾客联, 税务, 监制, 专用章, 外卖, 账单, 堂食, 详情, 成功,
    cardholder, guest check, guest copy, reprint, cash bill, cash sale, sales slip, transaction record, credit note,
    credit memo, confirmation, statement, order details, order complete, order summary, packing slip`,
  whole: `領, 収, 証, 領証, 領書, 売上, 様, 上様, 免税, クレジット, イートイン, テイクアウト, 店内, 持ち帰り, 診療費,
    医療費, 調剤, 控, お持ち帰り, 店内飲食, 見本, 返金, 返回, 完成, 首页, 回首页, bill, sale, sales, copy, original,
    purchase, return, dine in, eat in, take out, take away, to go, for here, carry out, drive thru, delivery, pick up,
    paid, unpaid, draft, posted, approved, completed, tax free, the, self checkout`,
  prefix: '已, 待',
  suffix: '券, 市出租汽车',
  approximate:
    'クレジットカード, 交易成功, 支付成功, 专用发票, receipt, invoice, duplicate, customer copy, merchant copy',
});

/** Greetings, notices and advertising. */
export const isMessage = compileWords({
  anywhere: `ありがと, 有難, 有り難, ござい, いらっしゃ, ください, 下さい, します, ります, ません, ました, 来店, 毎度,
    買上, 買い上, 営業時, 営業中, 定休, 無休, 募集, キャンペーン, クーポン, アプリで, アプリが, アプリを, 公式,
    ポイント, 検索, 限定, 上記, 下記, 開催, 実施, お得, 返品, ようこそ, いただけ, アンケート, 受付, 好評, 発売, 欢迎,
    谢谢, 惠顾, 感谢, 扫码, 关注, 优惠, 客服, 联系, 申请, 查看, 评价, 再来一单, thank, please, survey, feedback,
    chance to, tell us, how did, how was, how are, gift card, rules, come again, formerly, follow us, like us, visit us,
    join us, call us, low price, open daily, store hours, opening hours, business hours, open 24, for details,
    return policy, refund, powered by, now hiring, sign up, download, buy one, get one, valid at, valid for, expires,
    call again, see back, to win, days a week, for dining`,
  suffix: 'です, ます, for less',
  whole: 'win',
  approximate: 'ありがとう, いらっしゃいませ, 営業時間, thank you, welcome',
});

/** Labels of the other data in a header, the headings of a table, and the country that ends an address. */
export const isFieldLabel = compileWords({
  anywhere: `番号, 登録, 担当, 責任者, 日時, 日付, 利用日, 取引, 金額, 税抜, 税込, 税率, 消費税, 割引, 加盟店, 合計,
    小計, 内訳, 代表者, 取締役, 発行, 単価, 数量, テーブル, 人数, 請求, 注文, 支払, 振込, 期限, 件名, 品名, 品目, 摘要,
    備考, 单号, 识别号, 代码, 号码, 编号, 名称, 规格, 收银, 收款, 收单, 地址, 日期, 时间, 机号, 车号, 证号, 卡号, 桌号,
    取餐, 支付, 付款, 流水号, 订单, 状态, 备注, 打印, 投诉, 监督, cashier, server, manager, operator, company no,
    company reg, registration, VAT number, order no, order number, description, qty, quantity, unit price, subtotal,
    guest number, payment, due date, issue date, order date, date of issue, date paid, amount due, balance due,
    account number, information`,
  prefix: 'レジ, 但, 购买方, 销售方, 店長, 院長, GST, ABN, email, website, customer',
  whole: `項目, 内容, 单位, 商品, 项目, order, table, check, date, dated, time, store, guest, guests, item, items,
    price, rate, total, tax, tel, phone, fax, no, merchant, product, each, bill no, terminal, telephone, amount, cash,
    member, VAT, address, from, seller, vendor, supplier, provider, sold by, terms, notes, details, summary, page, name,
    United States, United Kingdom, USA, Canada, Australia, Japan`,
});

// Kinds of store that end in 店, as the name of a branch does.
const STORE_TYPES = `商店, 書店, 青果店, 精肉店, 鮮魚店, 酒店, 米店, 花店, 茶店, 百貨店, 珈琲店, 菓子店, パン店, 料理店,
  専門店, 金物店, 文具店, 時計店, 電器店, 薬店, 飯店, 売店, 工務店, 総本店, 便利店, 饭店, 药店, 旗舰店, 专卖店, 专营店,
  水果店, 小吃店, 蛋糕店, 理发店`;

const BUSINESS_TYPES = `${STORE_TYPES}, 書房, 薬局, 薬品, ドラッグ, マート, ストア, 食堂, 珈琲, コーヒー, バーガー,
  製麺, 寿司, 電器, 電機, デンキ, カメラ, タクシー, 交通, レンタカー, 石油, 運輸, 超市, 百货, 药房, 咖啡, 火锅, くすり,
  クスリ, スーパー, マーケット, ホームセンター, 喫茶, カフェ, レストラン, ビストロ, ダイニング, キッチン, ベーカリー,
  居酒屋, 酒場, 焼肉, ラーメン, うどん, 工房, 本舗, 商会, 事務所, サロン, 美容室, クリーニング, ホテル, 旅館, 温泉,
  道の駅, 鉄道, 電鉄, 地下鉄, 高速道路, 駐車場, パーキング, 病院, 医院, 歯科, クリニック, 郵便, 役所, 美術館, 博物館,
  水族館, 動物園, シネマ, 商场, 餐厅, 小吃, 酒家, 酒楼, 加油站, そば処, 食事処, 麺屋, restaurant, ristorante, trattoria,
  taqueria, cantina, brasserie, cafe, coffee, espresso, bakery, bistro, grill, grille, kitchen, diner, deli, eatery,
  pizza, pizzeria, sushi, burger, BBQ, seafood, tavern, steakhouse, brewing, brewery, cuisine, buffet, lounge, market,
  supermarket, superstore, supercenter, supercentre, mart, foods, grocer, grocery, liquor, wholesale, pharmacy,
  hardware, stationery, books, bookstore, florist, gift, salon, hotel, motel, shop, car wash, delicatessen, dental,
  clinic, studio, barber, plumbing, taxi, アトリエ, めん処`;

export const STORE_TYPE_SUFFIX_KEYWORDS = compileKeywords({ suffix: STORE_TYPES });
export const endsInBusinessType = compileWords({ suffix: BUSINESS_TYPES });
export const hasBusinessType = compileWords({
  anywhere: BUSINESS_TYPES,
  suffix: '屋, 堂, 亭, 庵, 院, 館, 馆, 軒, 铺, 厨, bar, pub, inn',
});

// Words that do not identify a store on their own.
const GENERIC_WORDS = `${BUSINESS_TYPES}, 免税, 調剤, 化粧品, ファーマーズ, お食事, 手打ち, 炭火, 本格, 自家製, そば,
  中華, 料理, イタリアン, 所, 処, 屋, 株式会社, 有限会社, 有限公司, super, supermarkets, warehouse, drug, express,
  extra, farmers, bar, and, our store, store, services, company, co, ltd, limited, LLC`;
export const GENERIC_NAME_KEYWORDS = new RegExp(compileKeywords({ anywhere: GENERIC_WORDS }), 'g');

/** Endings of the name of a branch, or of the shopping centre that houses it. */
export const BRANCH_KEYWORDS = compileKeywords({
  prefix: 'イオンモール, ららぽーと',
  suffix: '店, 営業所, 事業所, 事業部, 支社, 売場, 改札内, モール, プラザ, shopping center, shopping centre',
});

/** Mail providers, social networks and payment processors, whose names a receipt carries besides the store's. */
export const THIRD_PARTY_KEYWORDS = compileKeywords({
  anywhere: `gmail, yahoo, hotmail, outlook, icloud, facebook, instagram, twitter, yelp, tripadvisor, google.com,
    powered by, .gov.cn, カード, ペイメント, 銀行, 银行, 收单, 清算, 财付通, 支付宝`,
});

/** Form printers, trade bodies, payment services and phone carriers: the store only when there is no other name. */
export const isInstitution = compileWords({
  prefix: 'コクヨウケ',
  suffix: '印制, 公司制, 承印, タクシー協同組合, タクシーセンター, 協会, 連合会, bank, payments, merchant services',
  whole: `中国移动, 中国联通, 中国电信, 中国银联, 银联商务, 微信, 零钱, 花呗, 余额宝, GMO, stera, Airペイ, PayPay,
    PayPal, Square, Visa, Mastercard, EFTPOS, Barclaycard, Worldpay, SumUp, Zettle`,
});
