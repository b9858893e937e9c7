<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Crosslane</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
      }

      #root {
        display: flex;
      }

      #root > p {
        margin: auto;
        font: 14px system-ui;
      }
    </style>
  </head>
  <body>
    <div id="root"><p>Bundling Crosslane. The first time takes a minute.</p></div>
  </body>
</html>
