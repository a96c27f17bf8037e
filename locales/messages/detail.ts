import { defineMessages } from '@/locales/defineMessages';

export const detail = defineMessages({
  en: {
    title: 'Receipt',
    sharePdf: 'Share PDF',
    shareOriginal: 'Share the original',
    original_one: '{{fileName}} · {{count, number}} page',
    original_other: '{{fileName}} · {{count, number}} pages',
    notFoundTitle: 'This receipt was deleted',
    notFoundMessage: 'It is no longer on this phone.',
  },
  ja: {
    title: 'レシート',
    sharePdf: 'PDFを共有',
    shareOriginal: '元のPDFを共有',
    original_other: '{{fileName}} · {{count, number}}ページ',
    notFoundTitle: '削除済みのレシートです',
    notFoundMessage: 'この端末には残っていません。',
  },
  'zh-Hans': {
    title: '票据详情',
    sharePdf: '分享 PDF',
    shareOriginal: '分享 PDF 原件',
    original_other: '{{fileName}} · {{count, number}} 页',
    notFoundTitle: '这张票据已被删除',
    notFoundMessage: '本机上已没有这张票据。',
  },
});
