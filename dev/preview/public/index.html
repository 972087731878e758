<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Chiron</title>
    <style>
      html {
        height: 100%;
        overflow: hidden;
        background: light-dark(#dde3eb, #05080b);
      }
      /* The transform makes the body the containing block of modals, which are position: fixed. */
      body {
        height: 100%;
        margin: 0 auto;
        overflow: clip;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
      /* A phone's multiline field starts at one line and grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* Unlike a phone, Chromium ignores the no-break space before an inline box (a citation badge). */
      [dir='auto'] > [role='link'] {
        display: inline;
        padding: 2px 6px;
        & > * {
          display: inline;
        }
      }
      @media (min-width: 600px) {
        body {
          width: 390px;
          box-shadow: 0 0 32px rgb(0 0 0 / 18%);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
