import { defineMessages } from '@/locales/defineMessages';

export const privacy = defineMessages({
  en: {
    title: 'Privacy',
    localTitle: 'Everything stays on this phone',
    localMessage:
      'Images, recognized text, stores, dates, amounts, memos and tags are never sent to us. Text is read on the phone, not in a cloud.',
    trackingTitle: 'No account, ads or analytics',
    trackingMessage:
      'Hikae has no server. Its only connection is to the App Store or Google Play, for the Pro purchase.',
    backupTitle: 'Your phone’s own backup',
    backupMessage:
      'On iPhone, your device backup includes your receipts and images. On Android, Hikae is left out of the cloud backup, so create a backup in Settings.',
    scannerTitle: 'The scanner on Android',
    scannerMessage:
      'Android’s scanning screen belongs to Google Play services, which may send usage statistics to Google. “Take a photo” does not use it.',
    sharingTitle: 'You decide what leaves',
    sharingMessage: 'A CSV, a PDF or a backup goes only where you send it.',
    appLockTitle: 'The app lock is a screen lock',
    appLockMessage:
      'It keeps others from opening Hikae on this phone. It does not encrypt your receipts, and a reminder still shows the store’s name.',
  },
  ja: {
    title: 'プライバシー',
    localTitle: 'すべてこの端末の中に',
    localMessage:
      '画像、読み取った文字、店名、日付、金額、メモ、タグが開発者に送られることはありません。文字の読み取りにクラウドは使いません。',
    trackingTitle: 'アカウント・広告・解析なし',
    trackingMessage:
      'Hikae にサーバーはありません。通信するのは、Pro の購入に関する App Store または Google Play とのやり取りだけです。',
    backupTitle: '端末のバックアップ',
    backupMessage:
      'iPhone では、端末のバックアップにレシートと画像が含まれます。Android ではクラウドバックアップの対象外のため、設定からバックアップを作成してください。',
    scannerTitle: 'Android のスキャナー',
    scannerMessage:
      'Android のスキャン画面は Google Play 開発者サービスの機能で、利用状況が Google に送信されることがあります。「カメラで撮影」では使われません。',
    sharingTitle: '共有先はご自身で選べます',
    sharingMessage: 'CSV・PDF・バックアップは、選んだ共有先にだけ渡されます。',
    appLockTitle: 'アプリロックについて',
    appLockMessage: 'この端末で他の人が Hikae を開くのを防ぎます。レシートは暗号化されず、通知には店名が表示されます。',
  },
  'zh-Hans': {
    title: '隐私',
    localTitle: '一切都留在本机',
    localMessage: '图片、识别结果、商家、日期、金额、备注和标签都不会发送给开发者。文字识别不使用云服务。',
    trackingTitle: '无需账号，无广告，无跟踪',
    trackingMessage: 'Hikae 没有服务器，只会为 Pro 购买与 App Store 或 Google Play 通信。',
    backupTitle: '手机的系统备份',
    backupMessage: '在 iPhone 上，设备备份包含票据和图片。在 Android 上，Hikae 不参与云备份，请在设置中自行创建备份。',
    scannerTitle: 'Android 上的扫描界面',
    scannerMessage: 'Android 的扫描界面由 Google Play 服务提供，可能向 Google 发送使用统计。“直接拍照”不会用到它。',
    sharingTitle: '分享由你决定',
    sharingMessage: 'CSV、PDF 和备份只会发送到你选择的位置。',
    appLockTitle: '应用锁只是屏幕锁',
    appLockMessage: '它可防止他人在本机打开 Hikae，但不会加密票据，通知中仍会显示商家名称。',
  },
});
