:root {
  color-scheme: light dark;
  --inset-top: 58px;
  --inset-bottom: 34px;
  --system-text: light-dark(#000, #fff);
  --system-text-secondary: light-dark(#606067, #aeaeb4);
  --system-surface: light-dark(#f2f2f7, #1c1c1e);
  --system-popup: light-dark(#fafafc, #2c2c2e);
  --system-fill: light-dark(#ececf0, #3a3a3c);
  --system-accent: light-dark(#1747cc, #a3bfff);
  --system-danger: light-dark(#c21b27, #ff8a84);
  --system-scrim: light-dark(#00000059, #00000099);
  --system-font: Inter_400Regular, system-ui, sans-serif;
  --system-font-strong: Inter_600SemiBold, system-ui, sans-serif;
}

:root[data-platform='android'] {
  --inset-top: 44px;
  --inset-bottom: 24px;
  --system-text: light-dark(#191b23, #e3e2ec);
  --system-text-secondary: light-dark(#454754, #c5c6d4);
  --system-surface: light-dark(#edeef8, #1d1f27);
  --system-popup: light-dark(#edeef8, #282a32);
  --system-accent: light-dark(#1b54f0, #b3c5ff);
  --system-danger: light-dark(#ba1a1a, #ffb4ab);
  --system-scrim: light-dark(#00000080, #00000099);
  --system-font-strong: Inter_500Medium, system-ui, sans-serif;
}

/* Small phones and tablets have no camera cutout. */
@media (max-height: 640px), (min-width: 600px) {
  :root[data-platform] {
    --inset-top: 24px;
    --inset-bottom: 20px;
  }

  .camera-cutout {
    display: none;
  }
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that react-native-safe-area-context measures. */
body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

* {
  scrollbar-width: none;
}

/* A mouse drag is a gesture, as a finger's is, and neither selects text nor drags an image. */
body {
  user-select: none;
}

img {
  -webkit-user-drag: none;
}

input,
textarea {
  outline: none;
}

.system-bars {
  position: fixed;
  inset: 0;
  color: var(--system-text);
  fill: currentColor;
  pointer-events: none;
}

.system-bars > * {
  position: absolute;
}

.system-bars[data-on-black='true'] {
  color: #fff;
}

.status-time,
.status-icons {
  top: calc(var(--inset-top) / 2 - 10px);
  width: 76px;
  height: 20px;
}

.status-time {
  left: calc(var(--inset-top) - 6px);
  font: 16px var(--system-font-strong);
}

.status-icons {
  right: calc(var(--inset-top) / 2 + 2px);
}

.camera-cutout {
  position: absolute;
  top: 11px;
  left: 50%;
  width: 120px;
  height: 35px;
  translate: -50%;
  border-radius: 20px;
  background: #000;
}

.home-indicator {
  bottom: 8px;
  left: 50%;
  width: 136px;
  height: 5px;
  translate: -50%;
  border-radius: 3px;
  background: currentColor;
}

[data-platform='android'] .status-time {
  left: 26px;
  font-size: 14px;
}

[data-platform='android'] .camera-cutout {
  width: 22px;
  height: 22px;
}

[data-platform='android'] .home-indicator {
  width: 108px;
  height: 4px;
}
