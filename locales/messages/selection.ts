import { defineMessages } from '@/locales/defineMessages';

export const selection = defineMessages({
  en: {
    title: '{{count, number}} selected',
    start: 'Select',
    end: 'End selection',
    all: 'All',
    tag: 'Tag',
    csv: 'CSV',
    pdf: 'PDF',
    tagged_one: 'Tagged {{count, number}} receipt “{{name}}”',
    tagged_other: 'Tagged {{count, number}} receipts “{{name}}”',
  },
  ja: {
    title: '{{count, number}}件を選択中',
    start: '選択',
    end: '選択を終了',
    all: 'すべて',
    tag: 'タグ',
    csv: 'CSV',
    pdf: 'PDF',
    tagged_other: '{{count, number}}件に「{{name}}」を付けました',
  },
  'zh-Hans': {
    title: '已选 {{count, number}} 张',
    start: '选择',
    end: '退出选择',
    all: '全选',
    tag: '标签',
    csv: 'CSV',
    pdf: 'PDF',
    tagged_other: '已为 {{count, number}} 张小票添加“{{name}}”',
  },
});
