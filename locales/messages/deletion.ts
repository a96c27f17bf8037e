import { defineMessages } from '@/locales/defineMessages';

export const deletion = defineMessages({
  en: {
    singleTitle: 'Delete this receipt?',
    multipleTitle: 'Delete {{count, number}} receipts?',
    singleMessage: '{{summary}}. Its image is deleted too. This cannot be undone.',
    reminderMessage_one: '{{summary}}. Its image and {{count}} reminder are deleted too. This cannot be undone.',
    reminderMessage_other: '{{summary}}. Its image and {{count}} reminders are deleted too. This cannot be undone.',
    multipleMessage: 'Their images and reminders are deleted too. This cannot be undone.',
    summary: '{{store}}, {{total}}',
    deleted_one: 'Receipt deleted',
    deleted_other: '{{count, number}} receipts deleted',
  },
  ja: {
    singleTitle: 'レシートを削除しますか？',
    multipleTitle: '{{count, number}}件のレシートを削除しますか？',
    singleMessage: '{{summary}}。画像も削除されます。この操作は取り消せません。',
    reminderMessage_other: '{{summary}}。画像と{{count}}件のリマインダーも削除されます。この操作は取り消せません。',
    multipleMessage: '画像とリマインダーも削除されます。この操作は取り消せません。',
    summary: '{{store}}、{{total}}',
    deleted_other: '{{count, number}}件のレシートを削除しました',
  },
  'zh-Hans': {
    singleTitle: '删除这张小票？',
    multipleTitle: '删除 {{count, number}} 张小票？',
    singleMessage: '{{summary}}。图片会一并删除，且无法撤销。',
    reminderMessage_other: '{{summary}}。图片和 {{count}} 条提醒会一并删除，且无法撤销。',
    multipleMessage: '图片和提醒会一并删除，且无法撤销。',
    summary: '{{store}}，{{total}}',
    deleted_other: '已删除 {{count, number}} 张小票',
  },
});
