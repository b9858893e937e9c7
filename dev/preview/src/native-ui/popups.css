.menu-button,
.menu-item,
.dialog button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.menu-button {
  display: flex;
  flex-direction: column;
}

.menu,
.dialog {
  box-sizing: border-box;
  border: 0;
  outline: none;
  background: var(--system-popup);
  color: var(--system-text);
  font: 16px/22px var(--system-font);
}

.menu {
  inset: auto;
  position-area: bottom span-left;
  position-try-fallbacks:
    flip-block,
    flip-inline,
    flip-block flip-inline;
  min-width: 220px;
  margin: 0;
  padding: 8px 0;
  border-radius: 26px;
  box-shadow: 0 8px 40px #00000033;
}

.menu-item {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 46px;
  padding-inline: 16px 24px;
  white-space: nowrap;
}

.menu-item:hover {
  background: #80808020;
}

.dialog {
  width: 300px;
  padding: 22px 16px 16px;
  border-radius: 34px;
  overflow-wrap: anywhere;
}

.dialog::backdrop {
  background: var(--system-scrim);
}

.dialog h2 {
  margin: 0 10px;
  font: 17px/22px var(--system-font-strong);
}

.dialog p {
  margin: 8px 10px 20px;
  color: var(--system-text-secondary);
  font-size: 15px;
  white-space: pre-line;
}

.dialog form {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 8px;
}

.dialog button {
  flex: 1;
  min-height: 48px;
  padding-inline: 12px;
  border-radius: 24px;
  background: var(--system-fill);
  color: var(--system-accent);
  font-family: var(--system-font-strong);
  white-space: nowrap;
}

:is(.menu, .dialog) [data-destructive='true'] {
  color: var(--system-danger);
}

[data-platform='android'] .menu {
  min-width: 168px;
  border-radius: 16px;
  box-shadow: 0 2px 6px #0000004d;
}

[data-platform='android'] .dialog {
  width: 312px;
  border-radius: 28px;
}

[data-platform='android'] .dialog h2 {
  margin-bottom: 16px;
  font: 22px/28px var(--system-font);
}

[data-platform='android'] .dialog button {
  flex: none;
  background: none;
  font-size: 14px;
}
