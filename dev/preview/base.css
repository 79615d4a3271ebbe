@font-face {
  font-family: Nunito-SemiBold;
  src: url('../../src/assets/fonts/Nunito-SemiBold.ttf');
}

@font-face {
  font-family: Nunito-ExtraBold;
  src: url('../../src/assets/fonts/Nunito-ExtraBold.ttf');
}

@font-face {
  font-family: Nunito-Black;
  src: url('../../src/assets/fonts/Nunito-Black.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #23054d;
  color-scheme: dark;
}

#root {
  display: flex;
}

/* Chromium's defaults reserve space for scroll bars and draw underlines against the glyphs. */
* {
  scrollbar-width: none;
  text-underline-offset: 0.22em;
}
