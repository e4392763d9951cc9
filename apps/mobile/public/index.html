<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#f6f5f2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0f1014" media="(prefers-color-scheme: dark)" />
    <title>Touring Team Organiser</title>
    <link rel="manifest" href="/app.webmanifest" />
    <link rel="icon" href="/static/icon.svg" />
    <link rel="apple-touch-icon" href="/static/icon-192.png" />
    <link rel="stylesheet" href="/static/inter.css" />
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#f6f5f2, #0f1014);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid light-dark(#8a5200, #ffb224);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Touring Team Organiser needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
