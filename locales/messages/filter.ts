import { defineMessages } from '@/locales/defineMessages';

export const filter = defineMessages({
  en: {
    title: 'Filters',
    date: 'Period',
    amount: 'Amount',
    tags: 'Tags',
    incomplete: 'Missing date or amount',
    minAmount: 'At least',
    maxAmount: 'At most',
    anyAmount: 'Any',
    tagsHint: 'Shows receipts that have any of the chosen tags.',
  },
  ja: {
    title: '絞り込み',
    date: '期間',
    amount: '金額',
    tags: 'タグ',
    incomplete: '日付か金額が未入力',
    minAmount: '下限',
    maxAmount: '上限',
    anyAmount: '指定なし',
    tagsHint: '選んだタグのいずれかが付いたレシートを表示します。',
  },
  'zh-Hans': {
    title: '筛选',
    date: '时段',
    amount: '金额',
    tags: '标签',
    incomplete: '缺少日期或金额',
    minAmount: '最低',
    maxAmount: '最高',
    anyAmount: '不限',
    tagsHint: '显示带有任一所选标签的小票。',
  },
});
