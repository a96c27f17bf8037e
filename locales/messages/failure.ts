import { defineMessages } from '@/locales/defineMessages';

export const failure = defineMessages({
  en: {
    launchTitle: 'Your receipts could not be opened',
    launchMessage: 'Nothing was changed. Try again, and restart the phone if this continues.',
    renderTitle: 'Something went wrong',
    renderMessage: 'This screen could not be shown. Your saved receipts are safe.',
  },
  ja: {
    launchTitle: 'レシートを開けませんでした',
    launchMessage: 'データは変更されていません。もう一度お試しください。続く場合は端末を再起動してください。',
    renderTitle: '問題が発生しました',
    renderMessage: '画面を表示できませんでした。\n保存済みのレシートは無事です。',
  },
  'zh-Hans': {
    launchTitle: '无法打开票据',
    launchMessage: '数据没有任何改动。请重试；若仍不行，请重启手机。',
    renderTitle: '出了点问题',
    renderMessage: '无法显示此页面。\n已保存的票据不受影响。',
  },
});
