// A wide window shows this same page in a phone-sized iframe, so that the app
// measures the frame as its window. A narrow window runs the app directly.

const BUNDLE_URL = '/app.js';
const wideWindowQuery = window.matchMedia('(width > 768px)');
const isTopWindow = window.parent === window;

function appendTemplate(id) {
  document.body.append(document.getElementById(id).content);
}

async function showBuildError() {
  const { message } = await (await fetch(BUNDLE_URL)).json();
  const errorOutput = document.createElement('pre');
  // eslint-disable-next-line no-control-regex -- Metro colours its code frames.
  errorOutput.textContent = message.replace(/\u001b\[[\d;]*m/g, '');
  document.getElementById('page-message').replaceChildren(errorOutput);
}

if (isTopWindow && wideWindowQuery.matches) {
  appendTemplate('frame-layout');
  document.querySelector('iframe').src = `/index.html${location.search}`;
} else {
  appendTemplate('app-layout');
  const script = document.createElement('script');
  script.src = BUNDLE_URL;
  script.addEventListener('error', showBuildError);
  document.head.append(script);

  // A touch device that rotates keeps the app running.
  if (isTopWindow && navigator.maxTouchPoints === 0) {
    wideWindowQuery.addEventListener('change', () => location.reload());
  }
}
