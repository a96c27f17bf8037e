import { defineMessages } from '@/locales/defineMessages';

export const pdf = defineMessages({
  en: {
    title: 'Receipt',
    date: 'Date',
    total: 'Total',
    tags: 'Tags',
    memo: 'Memo',
    addedAt: 'Recorded',
    missingImage: 'No image',
    disclaimer:
      'Made with Hikae from a scanned image. Text recognition can be wrong: check these values against the paper original, and keep it. Hikae gives no advice on returns, warranties, tax, accounting or law.',
  },
  ja: {
    title: 'レシート',
    date: '取引日',
    total: '合計',
    tags: 'タグ',
    memo: 'メモ',
    addedAt: '記録日時',
    missingImage: '画像なし',
    disclaimer:
      'この書類は Hikae がスキャン画像から作成したものです。文字の読み取りは誤ることがあります。紙の原本と照合し、原本は保管してください。Hikae は返品・保証・税務・会計・法律に関する助言を行いません。',
  },
  'zh-Hans': {
    title: '小票',
    date: '交易日期',
    total: '金额',
    tags: '标签',
    memo: '备注',
    addedAt: '记录时间',
    missingImage: '无图片',
    disclaimer:
      '本文件由 Hikae 根据扫描图片生成。文字识别可能有误，请对照纸质原件核对并保留原件。Hikae 不提供退货、保修、税务、会计或法律方面的建议。',
  },
});
