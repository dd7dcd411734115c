:root {
  color-scheme: light dark;
  --background: #f3f8f8;
  --surface: #ffffff;
  --text: #10282b;
  --text-secondary: #5d6975;
  --divider: #e0e9ea;
  --outline: #7f9194;
  --primary: #0a7373;
  --on-primary: #ffffff;
  --primary-container: #e0f5f4;
  --hero: #073b3e;
  --warning: #7a5200;
  --warning-container: #fff5d9;
  --error: #b3261e;
  --on-error: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1718;
    --surface: #142426;
    --text: #e8f2f2;
    --text-secondary: #9db0b3;
    --divider: #24393c;
    --outline: #6c8285;
    --primary: #5ed4d4;
    --on-primary: #04292b;
    --primary-container: #12393b;
    --hero: #0a3033;
    --warning: #f3d27a;
    --warning-container: #352b0e;
    --error: #ffb4ab;
    --on-error: #43191a;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  padding: 40px 16px 80px;
  background: var(--hero);
  color: #ffffff;
}

main {
  margin-top: -48px;
  padding: 0 16px 40px;
}

.column {
  max-width: 480px;
  margin-inline: auto;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-inline: 24px;
  font-size: 1.75rem;
  font-weight: 700;
}

.card {
  padding: 24px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 6px 24px rgb(7 59 62 / 10%);
}

.card > :last-child {
  margin-bottom: 0;
}

h1 {
  margin: 0 0 8px;
  font-size: 1.5rem;
  line-height: 1.25;
}

p {
  margin: 0 0 20px;
}

label {
  display: block;
  margin-bottom: 6px;
  font-size: 0.875rem;
  font-weight: 600;
}

input[type='email'] {
  width: 100%;
  min-height: 52px;
  margin-bottom: 20px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: none;
  color: inherit;
  font: inherit;
}

input[aria-invalid='true'] {
  margin-bottom: 6px;
  border: 2px solid var(--error);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  padding: 0 20px;
  border: 0;
  border-radius: 26px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button.tonal {
  background: var(--primary-container);
  color: var(--primary);
}

.button.destructive {
  background: var(--error);
  color: var(--on-error);
}

.note,
.warning,
.field-error {
  font-size: 0.875rem;
}

.note {
  margin-top: 20px;
  color: var(--text-secondary);
}

.warning {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--warning-container);
  color: var(--warning);
}

.field-error {
  color: var(--error);
}
