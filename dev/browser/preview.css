#preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #8a8178;
}
#preview iframe {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #0b0a09;
  border-radius: 36px;
  background: #14110f;
  box-shadow: 0 24px 60px rgb(0 0 0 / 0.35);
}
#control-panel {
  display: grid;
  gap: 8px;
  width: 264px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  padding: 20px;
  border-radius: 12px;
  background: #fcf8f0;
  color: #33291f;
  font:
    13px system-ui,
    sans-serif;
}
#control-panel:empty {
  visibility: hidden;
}
#control-panel h1 {
  font:
    600 20px Georgia,
    serif;
}
#control-panel :is(label, form) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
#control-panel :is(select, input, button) {
  width: 120px;
  padding: 5px 8px;
  border: 1px solid #8f7d66;
  border-radius: 6px;
  background: #fff;
}
#control-panel button {
  flex: 1;
  background: #ece1d1;
}
