.framed-page,
.notice {
  color-scheme: light dark;
  display: flex;
  flex: 1;
  justify-content: center;
  background: light-dark(#e3e4ea, #2b2c32);
  color: light-dark(#15161a, #f1f1f5);
  font:
    13px/20px Inter_400Regular,
    system-ui,
    sans-serif;
}

.framed-page {
  align-items: center;
  gap: 48px;
}

.notice {
  flex-direction: column;
  align-items: center;
  padding: 24px;
  text-align: center;
}

.phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 44px);
  border: 10px solid #101114;
  border-radius: 58px;
  box-shadow: 0 20px 60px #00000040;
}

.controls {
  width: 420px;
  max-height: calc(100% - 24px);
  overflow-y: auto;
}

.controls :is(h1, h2, b) {
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  font-weight: normal;
}

.controls h1 {
  margin: 0 0 12px;
  font-size: 20px;
}

.controls section {
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 18px;
  background: light-dark(#fff, #1c1c1e);
}

.controls h2 {
  margin: 0;
  font-size: 15px;
}

.controls p {
  margin: 0;
  color: light-dark(#606067, #aeaeb4);
}

.controls [role='alert'] {
  margin-bottom: 12px;
  color: light-dark(#b3151f, #ff8a84);
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 8px;
}

:is(.controls, .notice) button {
  padding: 5px 12px;
  border: 0;
  border-radius: 16px;
  background: light-dark(#f2f2f7, #3a3a3c);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.controls button:is(:disabled, :active) {
  opacity: 0.5;
}

.controls button[aria-pressed='true'] {
  background: #1f5bff;
  color: #fff;
}
