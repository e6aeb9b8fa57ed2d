<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Wafira preview</title>
    <link rel="icon" href="../../assets/logo.svg" />
    <style>
      body {
        display: flex;
        gap: 32px;
        margin: 0;
        padding: 24px;
        background: #0e0e0e;
        color: #eee;
        font:
          14px/1.5 system-ui,
          sans-serif;
        color-scheme: dark;
      }
      iframe {
        position: sticky;
        top: 24px;
        flex: none;
        width: 390px;
        height: min(844px, calc(100vh - 64px));
        border: 8px solid #333;
        border-radius: 36px;
      }
      #panel {
        flex: 1;
        columns: 320px;
        gap: 16px;
      }
      section {
        margin-bottom: 16px;
        padding: 16px;
        border-radius: 12px;
        background: #1f1f1f;
        break-inside: avoid;
        overflow-wrap: anywhere;
      }
      h2 {
        margin: 0 0 8px;
        font-size: 15px;
      }
      p {
        margin: 6px 0;
        color: #bbb;
      }
      b {
        color: #fff;
      }
      a {
        color: #81b0ff;
      }
      label {
        display: flex;
        justify-content: space-between;
        align-items: center;
        margin: 4px 0;
      }
      button,
      select,
      input {
        margin: 2px;
        padding: 6px 10px;
        border: 0;
        border-radius: 8px;
        background: #383838;
        color: inherit;
        font: inherit;
      }
      select {
        width: 170px;
      }
      button {
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <iframe title="Phone" src="./phone.html"></iframe>
    <div id="panel"></div>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
