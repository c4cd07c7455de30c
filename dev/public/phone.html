<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chairwell preview</title>
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #475569;
      }
      iframe {
        width: min(390px, 100vw);
        height: min(844px, 100vh);
        border: 0;
        border-radius: 16px;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Chairwell at a phone's size"></iframe>
  </body>
</html>
