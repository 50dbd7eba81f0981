<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Verso</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/frame.css" />
    <script type="module" src="/loadPage.js"></script>
  </head>
  <body>
    <template id="app-layout">
      <div id="root"><p id="page-message">Loading Verso…</p></div>
    </template>
    <template id="frame-layout">
      <main class="frame-layout">
        <iframe class="phone-frame" title="Verso" allow="autoplay"></iframe>
        <section id="dev-panel" aria-label="Dev panel"></section>
      </main>
    </template>
  </body>
</html>
