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
  crashed: 'Something unexpected went wrong. Your saved scores and what you were typing are safe.',
  backHome: 'Back to Home',
  updateReady: 'A new version is ready.',
  update: 'Update',
};
