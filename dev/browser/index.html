<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Saabhar</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100dvh;
        margin: 0;
        background: #e8e9ee;
      }
      #root {
        display: flex;
        width: 100vw;
        height: 100dvh;
        overflow: hidden;
        background: #fff;
      }
      /* As on a phone, a covered screen keeps its layout, so that its lists keep their scroll position. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      #notice {
        position: fixed;
        top: 8px;
        right: 8px;
        max-width: 220px;
        padding: 8px 12px;
        border-radius: 8px;
        background: #111827;
        color: #fff;
        font:
          14px Outfit-Regular,
          Mukta-Regular,
          NotoSansGujarati-Regular,
          sans-serif;
        white-space: pre-line;
        overflow-wrap: anywhere;
        pointer-events: none;
      }
      #notice:empty {
        display: none;
      }
      @media (min-width: 600px) {
        #root {
          width: 390px;
          max-height: 844px;
          border-radius: 28px;
          box-shadow: 0 8px 40px #11182733;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <output id="notice"></output>
    <script type="module" src="./index.tsx"></script>
  </body>
</html>
