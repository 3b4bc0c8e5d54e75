<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Edgeball</title>
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 2 2'%3E%3Ccircle cx='1' cy='1' r='1' fill='%23ff7a1f'/%3E%3C/svg%3E"
    />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #292623;
        color-scheme: dark;
      }
      #root {
        display: flex;
        position: relative;
        height: 100%;
        max-width: 430px;
        margin: auto;
        overflow: clip;
        background: #121110;
      }
      * {
        scrollbar-width: none;
      }
      /* As on a phone. */
      svg {
        flex-shrink: 0;
      }
      /* A browser would scroll a sheet's frame to reach a control that is still sliding in. */
      [style*="overflow: hidden"]:has([role="dialog"]) {
        overflow: clip !important;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      .system-banner {
        position: fixed;
        z-index: 1;
        top: 12px;
        right: 12px;
        max-width: 240px;
        padding: 12px 16px;
        border: 0;
        border-radius: 12px;
        background: #f5f3f0;
        color: #121110;
        font: 14px/1.4 system-ui;
        text-align: left;
        white-space: pre-line;
        overflow-wrap: anywhere;
        cursor: pointer;
      }
      /* A push would cover the app, which announces it too. */
      @media (max-width: 960px) {
        .system-banner.push {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
