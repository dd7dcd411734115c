:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
}

@media (max-height: 667px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .home-indicator {
    display: none;
  }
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
  isolation: isolate;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
#root :is(input, textarea) {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures those values. */
body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* Black over a light screen and white over a dark one, since StatusBar has no effect in a browser. */
.system-bars > div {
  position: fixed;
  top: calc(var(--inset-top) / 2 - 9px);
  width: 52px;
  height: 20px;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
  pointer-events: none;
}

.system-bars > svg {
  position: fixed;
}

.system-bars > .clock {
  left: 30px;
  clip-path: url('#clock');
}

.system-bars > .indicators {
  right: 26px;
  clip-path: url('#indicators');
}

.system-bars > .home-indicator {
  inset: auto calc(50% - 67px) 8px;
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

.camera,
.pdf-pages,
.pdf-thumbnail {
  position: absolute;
  inset: 0;
}

.camera {
  background: radial-gradient(circle at 50% 35%, #3a4a4c, #161e1f);
}

.camera.torch {
  filter: brightness(1.6);
}

.pdf-pages {
  overflow: auto;
}

.pdf-pages canvas {
  display: block;
  width: 100%;
  margin-bottom: 10px;
  background: white;
}

.pdf-thumbnail canvas {
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.date-picker {
  padding: 24px 24px 12px;
  border: 0;
  border-radius: 28px;
  font: 500 14px Roboto;
  text-align: right;
}

.date-picker::backdrop {
  background: #0008;
}

.date-picker label {
  display: grid;
  gap: 16px;
  margin-bottom: 12px;
  text-align: left;
}

.date-picker input {
  width: 200px;
  padding: 12px;
  border: 1px solid GrayText;
  border-radius: 8px;
  font: 20px Roboto;
}

.date-picker button {
  padding: 16px;
  border: 0;
  background: none;
  color: light-dark(#0a7373, #5ed4d4);
  font: inherit;
}
