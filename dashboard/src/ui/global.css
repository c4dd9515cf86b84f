:root {
  color-scheme: light dark;
  --border: 1px solid var(--color-divider);
  --border-control: 1px solid var(--color-control-border);
  --control-height: 2.5rem;
  --shadow-floating: 0 12px 32px rgb(0 0 0 / 22%), 0 1px 4px rgb(0 0 0 / 12%);
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--color-background);
  color: var(--color-text-primary);
  font: var(--font-secondary);
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
}

h2 {
  font: var(--font-heading);
}

h3 {
  font: var(--font-section);
}

ul,
ol {
  padding: 0;
  list-style: none;
}

fieldset,
legend {
  min-width: 0;
  padding: 0;
  border: 0;
}

a {
  color: inherit;
  text-decoration: none;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  text-align: inherit;
  cursor: pointer;
}

input:is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 1.0625rem;
  height: 1.0625rem;
  accent-color: var(--color-primary);
  cursor: pointer;
}

/* The browser's own are a warm grey in the dark theme. */
input[type='checkbox']:not(:checked, :indeterminate),
input[type='radio']:not(:checked) {
  border: var(--border-control);
  border-radius: var(--radius-tag);
  background: var(--color-surface);
  appearance: none;
}

input[type='radio']:not(:checked) {
  border-radius: var(--radius-pill);
}

mark {
  border-radius: 2px;
  background: var(--color-accent);
  color: var(--color-on-accent);
}

:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

.lucide {
  flex: none;
  stroke-width: 1.75;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
