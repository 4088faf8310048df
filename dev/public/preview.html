<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Worklane</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #23243a;
      }
      #root {
        position: relative;
        display: flex;
        max-width: 430px;
        margin: auto;
        overflow: clip;
      }
      /* Phones draw no focus ring, and their multiline inputs grow with the text. */
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      /* A phone's header shortens a long title. The web header leaves room for only one button. */
      div:has(> h1[aria-level]) {
        flex-shrink: 1;
      }
      div:has(> h1[aria-level]) + div,
      div:has(+ div > h1[aria-level]) {
        min-width: auto;
      }
      /* A covered screen keeps its layout on a phone. Without one, a list mounts all of its rows. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      dialog {
        width: min(320px, 86vw);
        padding: 0;
        border: 0;
        outline: none;
        background: none;
      }
      dialog::backdrop {
        background: rgb(11 8 32 / 55%);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
