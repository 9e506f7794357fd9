<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Otolog</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./app/app.css" />
  </head>
  <body>
    <main></main>
    <script type="module" src="./app/main.ts"></script>
  </body>
</html>
