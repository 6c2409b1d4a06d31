<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#FFFFFF" />
    <meta name="description" content="模試と共通テストの点数を、志望校ごとの傾斜配点ですぐに換算。" />
    <title>成績管理</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      :root { color-scheme: light dark; }
      html, body, #root { height: 100%; }
      body { margin: 0; overflow: hidden; word-break: auto-phrase; }
      #root { display: flex; }
      [role="button"], [role="tab"], [role="radio"], [role="checkbox"], [role="switch"] { user-select: none; }
      :focus-visible { outline: 2px solid light-dark(#1656b8, #8ab8ff); outline-offset: -1px; }
      button:focus-visible { outline-offset: 2px; }
    </style>
  </head>
  <body>
    <noscript>JavaScript を有効にしてください。 Please turn on JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
