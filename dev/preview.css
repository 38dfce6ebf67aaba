:root {
  color-scheme: light dark;
}
.preview {
  display: flex;
  justify-content: safe center;
  height: 100%;
  overflow-x: auto;
}
.preview > main {
  display: flex;
  flex: none;
  flex-direction: column;
  width: min(100vw, 390px);
  outline: 1px solid gray;
  overflow: hidden;
}
.preview > aside {
  flex: none;
  width: 300px;
  padding: 16px;
  overflow-y: auto;
  font: 14px system-ui;
}
.preview fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 12px;
  overflow-wrap: anywhere;
}
.preview fieldset label,
.preview fieldset p {
  width: 100%;
  margin: 0;
}
