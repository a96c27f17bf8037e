import { defineMessages } from '@/locales/defineMessages';

export const detail = defineMessages({
  en: {
    title: 'Receipt',
    sharePdf: 'Share PDF',
    notFoundTitle: 'This receipt was deleted',
    notFoundMessage: 'It is no longer on this phone.',
    showList: 'Show receipts',
  },
  ja: {
    title: 'レシート',
    sharePdf: 'PDFを共有',
    notFoundTitle: '削除済みのレシートです',
    notFoundMessage: 'この端末には残っていません。',
    showList: 'レシート一覧へ',
  },
  'zh-Hans': {
    title: '小票详情',
    sharePdf: '分享 PDF',
    notFoundTitle: '这张小票已被删除',
    notFoundMessage: '本机上已没有这张小票。',
    showList: '查看小票列表',
  },
});
