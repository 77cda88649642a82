.workbench {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: safe center;
  justify-content: safe center;
  gap: 40px;
  padding: 16px;
  overflow: auto;
  background: #2a3030;
  color: #f3f1ea;
  color-scheme: dark;
  font:
    14px/20px system-ui,
    sans-serif;
}

.workbench iframe {
  flex: none;
  max-height: calc(100vh - 48px);
  border: 8px solid #000;
  border-radius: 28px;
}

.workbench aside {
  flex: none;
  width: 340px;
}

.workbench h1 {
  margin: 0;
  font-size: 20px;
}

.workbench p,
.workbench legend {
  margin: 4px 0 0;
  color: #b4bfbc;
}

.workbench fieldset {
  display: grid;
  gap: 6px;
  margin: 12px 0;
  padding: 6px 0 0;
  border: 0;
}

.workbench label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.workbench :is(select, input, button) {
  box-sizing: border-box;
  width: 200px;
  padding: 6px 8px;
  border: 0;
  border-radius: 8px;
  background: #151b1a;
  color: inherit;
  font: inherit;
}

.workbench button {
  width: 100%;
  padding: 10px;
  background: #f3f1ea;
  color: #0b0f0e;
  font-weight: 600;
  cursor: pointer;
}
