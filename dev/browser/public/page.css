/* Hanken Grotesk lacks Greek and Cyrillic. A family's earlier face supplies missing glyphs. */
@font-face {
  font-family: HankenGrotesk-Regular;
  src: local('Arial'), local('Roboto'), local('Liberation Sans');
}
@font-face {
  font-family: HankenGrotesk-Medium;
  src: local('Arial'), local('Roboto'), local('Liberation Sans');
}
@font-face {
  font-family: HankenGrotesk-SemiBold;
  src: local('Arial Bold'), local('Roboto Bold'), local('Liberation Sans Bold');
}

@font-face {
  font-family: HankenGrotesk-Regular;
  src: url('/fonts/HankenGrotesk-Regular.ttf');
}
@font-face {
  font-family: HankenGrotesk-Medium;
  src: url('/fonts/HankenGrotesk-Medium.ttf');
}
@font-face {
  font-family: HankenGrotesk-SemiBold;
  src: url('/fonts/HankenGrotesk-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  background: light-dark(#ffffff, #000000);
  color: light-dark(#0a0a0a, #f5f5f5);
  accent-color: #767676;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
  -moz-osx-font-smoothing: grayscale;
  -webkit-tap-highlight-color: transparent;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
  flex-direction: column;
  /* Unlike `hidden`, `clip` stops focus from scrolling an off-screen sheet into view. */
  overflow: clip;
  /* Chromium draws no coloured subpixel text in a layer whose opacity can change. */
  will-change: opacity, transform;
}

/* A phone's scroll indicators take no layout width. */
* {
  scrollbar-width: none;
}

/* Without a subject, each of these selectors is resolved again for every element. */
:is(:root, input, textarea)::selection {
  background: #80808066;
  color: inherit;
}

:is(input, textarea)::spelling-error,
:is(input, textarea)::grammar-error {
  text-decoration: none;
}

:focus-visible {
  outline: 2px solid #808080;
  outline-offset: -2px;
}

/* As on a phone, the caret alone marks the focused text field. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

input:autofill {
  background-clip: text;
}

a {
  color: inherit;
}

/* A covered stack screen gets `display: none`, where FlashList measures 0 px and mounts every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Phones detach an inactive tab; a browser would keep it focusable. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

#page-message {
  margin: auto;
  padding: 22px;
  overflow: auto;
  font:
    15px/1.5 HankenGrotesk-Regular,
    sans-serif;
  overflow-wrap: anywhere;
}

#page-message pre {
  font-size: 12px;
  white-space: pre-wrap;
}
