:root {
  --page-color: light-dark(#dce6e6, #2a3739);
  color-scheme: light dark;
  background: var(--page-color);
  color: light-dark(#10282b, #e8f2f2);
  font: 14px/20px Roboto;
  accent-color: #0a7373;
}

body {
  margin: 0;
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
}

.phone {
  position: relative;
  width: 390px;
  height: min(844px, 100dvh - 48px);
}

/* The bezel covers the corners, because rounding the iframe itself breaks the status bar's backdrop filter. */
.phone::after {
  content: '';
  position: absolute;
  inset: -10px;
  border: 10px solid #0c1213;
  border-radius: 52px;
  box-shadow: 0 0 0 10px var(--page-color);
  pointer-events: none;
}

iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

aside {
  width: 300px;
  max-height: calc(100dvh - 48px);
  overflow-y: auto;
}

h1 {
  margin: 0 0 4px;
  font-size: 22px;
}

h2 {
  margin: 20px 0 6px;
  font-size: 14px;
}

a {
  color: light-dark(#0a7373, #5ed4d4);
}

p {
  margin: 4px 0;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 30px;
}

select,
button,
input[type='text'],
::file-selector-button {
  box-sizing: border-box;
  padding: 4px 8px;
  border: 1px solid light-dark(#b9c7c8, #3c5053);
  border-radius: 8px;
  background: light-dark(#fff, #142426);
  color: inherit;
  font: inherit;
}

select,
input:is([type='text'], [type='file']) {
  width: 170px;
}

.notification {
  width: 100%;
  margin-bottom: 6px;
  padding: 8px 12px;
  text-align: left;
  cursor: pointer;
}

@media (max-width: 780px) {
  aside {
    display: none;
  }
}

@media (max-width: 500px) {
  .phone {
    width: 100%;
    height: 100%;
  }

  .phone::after {
    display: none;
  }
}
