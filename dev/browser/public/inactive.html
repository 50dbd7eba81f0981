<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Verso</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <main id="root">
      <p id="page-message">
        This library is open in another tab. <a href="/">Use it here</a>
      </p>
    </main>
    <script>
      document.querySelector('a').search = location.search;
    </script>
  </body>
</html>
