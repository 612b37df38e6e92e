@font-face {
  font-family: IBMPlexSansArabic-Regular;
  src: url('../../src/assets/fonts/IBMPlexSansArabic-Regular.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-SemiBold;
  src: url('../../src/assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-Bold;
  src: url('../../src/assets/fonts/IBMPlexSansArabic-Bold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
}
body {
  display: grid;
  grid-template: 100% / 100%;
  place-items: center;
  background: #5a6270;
}
#root {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
}

/* Like a phone: no scroll bars, no focus ring on inputs, a direction for each paragraph. */
* {
  scrollbar-width: none;
  overflow-anchor: none;
}
input,
textarea {
  outline: none;
  min-width: 0;
}
textarea {
  field-sizing: content;
}
[dir='auto'] {
  unicode-bidi: plaintext;
}

#alerts {
  position: fixed;
  top: 24px;
  display: grid;
  gap: 8px;
  width: min(366px, 94vw);
}
#alerts button {
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #fff;
  color: #0f172a;
  box-shadow: 0 4px 24px #0008;
  font: 15px IBMPlexSansArabic-Regular;
  text-align: start;
  white-space: pre-line;
}

dialog {
  border: 0;
  border-radius: 16px;
  font-family: IBMPlexSansArabic-Regular;
}
dialog form {
  display: grid;
  gap: 12px;
}
dialog input,
dialog button {
  padding: 8px;
  font: inherit;
}

@media (min-width: 600px) {
  #root {
    width: 390px;
    height: min(844px, 96vh);
    border-radius: 28px;
  }
}

/* A phone keeps a detached screen's layout; without it, a list loses its position. */
#root [style*='display: none'] {
  display: flex !important;
}

#root [style*='display: none'],
#root [style*='display: none'] * {
  visibility: hidden !important;
}
