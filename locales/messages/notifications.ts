import { defineMessages } from '@/locales/defineMessages';

export const notifications = defineMessages({
  en: {
    channelName: 'Deadline reminders',
    unnamedStore: 'Receipt',
    returnToday: '{{store}}: return deadline today',
    returnInDays_one: '{{store}}: return deadline in {{count}} day',
    returnInDays_other: '{{store}}: return deadline in {{count}} days',
    warrantyToday: '{{store}}: warranty deadline today',
    warrantyInDays_one: '{{store}}: warranty deadline in {{count}} day',
    warrantyInDays_other: '{{store}}: warranty deadline in {{count}} days',
  },
  ja: {
    channelName: '期限の通知',
    unnamedStore: 'レシート',
    returnToday: '{{store}}：返品期限は今日です',
    returnInDays_other: '{{store}}：返品期限まであと{{count}}日',
    warrantyToday: '{{store}}：保証期限は今日です',
    warrantyInDays_other: '{{store}}：保証期限まであと{{count}}日',
  },
  'zh-Hans': {
    channelName: '期限提醒',
    unnamedStore: '票据',
    returnToday: '{{store}}：退货期限今天截止',
    returnInDays_other: '{{store}}：距退货期限还有 {{count}} 天',
    warrantyToday: '{{store}}：保修期限今天截止',
    warrantyInDays_other: '{{store}}：距保修期限还有 {{count}} 天',
  },
});
