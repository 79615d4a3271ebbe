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

/* As on a phone: scroll indicators take no layout space, and the font positions underlines. */
* {
  scrollbar-width: none;
  text-underline-position: from-font;
}
