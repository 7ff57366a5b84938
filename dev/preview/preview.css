@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* A phone detaches the screens of the other tabs, so the Tab key must not reach them. */
[aria-hidden='true']:has(h1) {
  visibility: hidden;
}

.time-picker {
  width: 240px;
  padding: 24px 24px 12px;
  border: 0;
  border-radius: 20px;
  font-family: Inter-Medium, sans-serif;
  text-align: end;
}
.time-picker::backdrop {
  background: rgb(13 16 26 / 50%);
}
.time-picker h2 {
  margin: 0;
  font: inherit;
  text-align: start;
}
.time-picker input {
  box-sizing: border-box;
  width: 100%;
  margin: 16px 0 12px;
  padding: 12px;
  border: 1px solid GrayText;
  border-radius: 12px;
  font: inherit;
  font-size: 28px;
}
.time-picker button {
  min-height: 48px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: light-dark(#2f46c2, #aab8ff);
  font: inherit;
  cursor: pointer;
}

.workbench {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  background: #1b2030;
  color: #f1f3fa;
  font:
    14px/20px Inter-Regular,
    sans-serif;
}
.workbench iframe {
  width: 390px;
  height: min(820px, 100vh - 48px);
  /* The app has no safe-area insets here, so a larger radius would cut its content. */
  border: solid #05060a;
  border-width: 12px;
  border-radius: 26px;
  background: #05060a;
}
.workbench aside {
  width: 340px;
  max-height: 94vh;
  overflow-y: auto;
}
.workbench h1,
.workbench h2 {
  margin: 20px 0 8px;
  font:
    14px/20px Inter-SemiBold,
    sans-serif;
}
.workbench h1 {
  margin-top: 0;
  font-size: 20px;
}
.workbench p {
  margin: 0 0 8px;
  color: #a5adc4;
}
.workbench button {
  margin: 0 8px 8px 0;
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: #363d57;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.workbench button:disabled {
  opacity: 0.5;
  cursor: progress;
}
.workbench button[aria-pressed='true'] {
  background: #8fa2ff;
  color: #0d1338;
}
