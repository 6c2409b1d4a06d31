import type { Translation } from './translation';

export const ja = {
  tab: { Home: 'ホーム', Results: '成績', Universities: '志望校', Analysis: '分析', Settings: '設定' },
  tabs: 'メニュー',
  opening: '読み込み中…',
  otherTab: 'このアプリは別のタブで開いています。',
  useHere: 'このタブで使う',
  insecure: '成績を端末に保存するため、https:// のアドレス（または localhost）で開いてください。',
  denied:
    'ブラウザがデータの保存を許可していません。プライベートモードを終了するか、このサイトのデータ保存を許可してください。',
  openFailed: 'この端末のデータを開けませんでした。空き容量を確認して、もう一度お試しください。',
  newerData: 'この端末のデータは新しいバージョンのアプリで保存されています。アプリを更新してください。',
  damaged: 'この端末のデータが壊れています。修復すると、同期済みの成績をサーバーから取り込み直します。',
  repair: '修復する',
  lossQuestion: '同期済みのデータだけで続けますか？',
  lossMessage:
    'この端末にしかないデータの一部を読み取れませんでした。同期していない成績や入力途中の内容があれば失われます。続けたあと、最近の成績がそろっているか確認してください。',
  acceptLoss: '続ける',
  crashed: '予期しないエラーが起きました。保存済みの成績と入力途中の内容は残っています。',
  backHome: 'ホームに戻る',
  updateReady: '新しいバージョンがあります。',
  update: '更新する',
} as const;

export const en: Translation<typeof ja> = {
  tab: { Home: 'Home', Results: 'Results', Universities: 'Universities', Analysis: 'Analysis', Settings: 'Settings' },
  tabs: 'Menu',
  opening: 'Opening…',
  otherTab: 'The app is open in another tab.',
  useHere: 'Use it in this tab',
  insecure: 'To keep scores on this device, open the app at an https:// address or on localhost.',
  denied: 'This browser does not let the app store data. Leave private mode, or allow storage for this site.',
  openFailed: "Couldn't open the data on this device. Check its free space, then try again.",
  newerData: 'A newer version of the app saved the data on this device. Update the app.',
  damaged: 'The data on this device is damaged. Repairing it fetches your synced scores from the server again.',
  repair: 'Repair',
  lossQuestion: 'Go on with what was synced?',
  lossMessage:
    "Some of what was only on this device can't be read. Any scores not yet synced, and half-typed forms, may be lost. Check your latest results afterwards.",
  acceptLoss: 'Go on',
  crashed: 'Something unexpected went wrong. Your saved scores and what you were typing are safe.',
  backHome: 'Back to Home',
  updateReady: 'A new version is ready.',
  update: 'Update',
};
