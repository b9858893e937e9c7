.stack {
  position: relative;
  flex: 1;
  min-height: 0;
  overflow: clip;
}

.scene,
.sheet-scrim {
  position: absolute;
  inset: 0;
}

.scene,
.sheet {
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

/* A covered scene keeps its layout, and so its scroll position. */
.scene[data-covered='true'],
.scene[data-covered='true'] * {
  visibility: hidden !important;
}

.sheet-scrim {
  background: var(--system-scrim);
}

.sheet {
  position: absolute;
  inset: auto 0 0;
  max-width: 640px;
  max-height: calc(100% - var(--inset-top));
  margin-inline: auto;
  overflow: clip;
  border-radius: 38px 38px 0 0;
}

.sheet-grabber {
  position: absolute;
  top: 6px;
  left: calc(50% - 18px);
  width: 36px;
  height: 5px;
  border-radius: 3px;
  background: light-dark(#b4b4b9, #5a5a5f);
}

.header {
  z-index: 1;
  display: grid;
  flex: none;
  grid-template-columns: minmax(max-content, 1fr) minmax(0, auto) minmax(max-content, 1fr);
  align-items: center;
  column-gap: 8px;
  padding-inline: 16px;
}

.header[data-floating='true'] {
  position: absolute;
  inset: 0 0 auto;
}

.header[data-large='true'] {
  grid-template-columns: auto minmax(0, 1fr) auto;
}

.header[data-large='true'] .header-left:empty + .header-title {
  margin-left: -8px;
}

.header[data-large='true'] .header-left:not(:empty) + .header-title {
  grid-area: 2 / 1 / auto / -1;
  padding-bottom: 6px;
}

.header-left,
.header-right,
.header-title {
  display: flex;
  align-items: center;
  min-width: 0;
}

.header-title > * {
  flex-shrink: 1;
}

.header-right {
  grid-column: 3;
  justify-content: flex-end;
}

.header-back {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: var(--system-surface);
  cursor: pointer;
}

.header-back svg {
  fill: none;
  stroke: var(--system-text);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

[data-platform='ios'] .header-back .android-icon,
[data-platform='android'] .header-back .ios-icon {
  display: none;
}

[data-platform='android'] .header {
  grid-template-columns: auto minmax(0, 1fr) auto;
}

[data-platform='android'] .header-back {
  margin-left: -10px;
  background: none;
}

@media (prefers-reduced-motion: no-preference) {
  .scene:not(:first-child, :has(> .sheet)) {
    animation: push-in 300ms cubic-bezier(0.2, 0.8, 0.2, 1);
  }

  .sheet {
    animation: slide-up 350ms cubic-bezier(0.2, 0.8, 0.2, 1);
  }

  .sheet-scrim {
    animation: fade-in 350ms;
  }
}

@keyframes push-in {
  from {
    translate: 100%;
  }
}

@keyframes slide-up {
  from {
    translate: 0 100%;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
