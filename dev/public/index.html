<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        overflow: hidden;
        background: light-dark(#d9e3e3, #060c0d);
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring inside a text field, and no scroll bar. */
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      /*
       * In a wide window the body is the phone. Its transform makes it the containing block of
       * dialogs too, which would otherwise cover the window. See SimulatorShell.tsx.
       */
      @media (min-width: 900px) {
        body {
          position: absolute;
          top: 50%;
          left: calc(50% - 425px);
          width: 390px;
          height: min(844px, 100% - 40px);
          transform: translateY(-50%);
        }
        [role='dialog'] {
          overflow: hidden;
          border-radius: 24px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
