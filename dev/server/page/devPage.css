.column {
  max-width: 1040px;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 16px;
}

header .heading {
  align-items: center;
  row-gap: 16px;
}

.brand {
  flex-wrap: wrap;
  margin: 0;
  padding: 0;
}

.brand small {
  color: #b5dcdc;
  font-weight: 400;
}

.button {
  flex: none;
  width: auto;
  min-height: 44px;
  font-size: 0.875rem;
}

header .button {
  background: #5ed4d4;
  color: #04292b;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 400px), 1fr));
  gap: 16px;
}

.wide {
  grid-column: 1 / -1;
}

h2 {
  margin: 0 0 12px;
  font-size: 1.125rem;
}

a {
  color: var(--primary);
  font-weight: 600;
}

small {
  display: block;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

code {
  color: var(--text);
  font-weight: 600;
  user-select: all;
}

ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 10px 0;
  border-top: 1px solid var(--divider);
}

.note {
  margin-top: 8px;
}

fieldset {
  margin: 0 0 12px;
  padding: 0;
  border: 0;
}

legend {
  padding: 0 0 6px;
  font-size: 0.875rem;
  font-weight: 600;
}

.segments {
  display: flex;
  padding: 4px;
  border-radius: 26px;
  background: var(--background);
}

.segments button {
  flex: auto;
  min-height: 40px;
  border: 0;
  border-radius: 22px;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 0.875rem;
  cursor: pointer;
}

.segments [aria-pressed='true'] {
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
}

.codes {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(210px, 1fr));
  gap: 32px 24px;
}

figure {
  display: flex;
  flex-direction: column;
  gap: 10px;
  margin: 0;
}

figure img {
  width: 100%;
  border: 1px solid var(--divider);
  border-radius: 14px;
}

figcaption {
  flex: 1;
  line-height: 1.35;
}
