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
  height: min(844px, 94vh);
  border: 0;
  border-radius: 28px;
  background: #fff;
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
.workbench button[aria-pressed='true'] {
  background: #8fa2ff;
  color: #0d1338;
}
