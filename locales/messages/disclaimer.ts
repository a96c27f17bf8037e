import { defineMessages } from '@/locales/defineMessages';

export const disclaimer = defineMessages({
  en: {
    title: 'Disclaimer',
    accuracyTitle: 'Scans can be wrong',
    accuracyMessage: 'Check the store, date and total against the original receipt.',
    originalTitle: 'Keep the paper original',
    originalMessage: 'A store or an authority may not accept a scan in its place.',
    deadlinesTitle: 'You set the deadlines',
    deadlinesMessage: 'Hikae does not know any store’s terms, and your phone may delay or silence a reminder.',
    adviceTitle: 'No advice',
    adviceMessage: 'Hikae gives no advice on returns, warranties, tax, accounting or law.',
  },
  ja: {
    title: '免責事項',
    accuracyTitle: '正しく読み取れない場合があります',
    accuracyMessage: '店名・日付・合計は、原本と見比べてご確認ください。',
    originalTitle: '原本は保管してください',
    originalMessage: 'お店や公的機関では、画像が原本の代わりとして認められないことがあります。',
    deadlinesTitle: '期限はご自身で設定します',
    deadlinesMessage:
      'Hikae はお店の条件を把握していません。端末の状態により、通知の遅れや不達が生じる場合があります。',
    adviceTitle: '助言は行いません',
    adviceMessage: 'Hikae は返品・保証・税務・会計・法律に関する助言を行いません。',
  },
  'zh-Hans': {
    title: '免责声明',
    accuracyTitle: '识别可能有误',
    accuracyMessage: '使用前请对照原件核对商家、日期和金额。',
    originalTitle: '请保留纸质原件',
    originalMessage: '商家或有关机构可能不接受以扫描件代替原件。',
    deadlinesTitle: '期限由你设置',
    deadlinesMessage: 'Hikae 不了解各商家的条款，手机也可能延迟或屏蔽提醒。',
    adviceTitle: '不提供建议',
    adviceMessage: 'Hikae 不提供退货、保修、税务、会计或法律方面的建议。',
  },
});
