/* The colour properties come from packages/core/src/tokens.json. */

@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-display: swap;
  src: url('regular.ttf');
}

@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-weight: 700;
  font-display: swap;
  src: url('bold.ttf');
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

[data-focus] {
  outline: none;
}

body {
  max-width: 35rem;
  margin: 0 auto;
  padding: 0 16px 32px;
  background: var(--background);
  color: var(--textPrimary);
  font:
    1.0625rem/1.4 'Atkinson Hyperlegible Next',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 16px 0;
  font-weight: 700;
}

header img {
  width: 32px;
  height: 32px;
  border-radius: 8px;
  background: var(--primary);
}

main {
  display: grid;
  gap: 20px;
}

h1 {
  font-size: 1.625rem;
  line-height: 1.23;
}

h2 {
  font-size: 1.25rem;
}

dl {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 28px;
  margin-top: 4px;
}

dd {
  font-weight: 700;
}

dt,
.hint {
  color: var(--textSecondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

.secondary {
  color: var(--textSecondary);
  font-size: 0.9375rem;
}

.card {
  display: grid;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--surface);
}

.private {
  display: flex;
  align-items: center;
  gap: 12px;
}

.private h1 {
  font-size: 1.0625rem;
}

.badge {
  width: fit-content;
  margin-top: 1px;
  padding: 2px 9px;
  border-radius: 999px;
  font-size: 0.8125rem;
}

.alert {
  display: flex;
  gap: 10px;
  padding: 12px;
  border-radius: 10px;
  font-size: 0.9375rem;
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.75;
}

.icon-circle {
  display: grid;
  flex: none;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: var(--surfaceSelected);
}

.icon-circle .icon {
  width: 26px;
  height: 26px;
}

.success {
  background: var(--successBackground);
  color: var(--success);
}

.warning {
  background: var(--warningBackground);
  color: var(--warning);
}

.danger {
  background: var(--dangerBackground);
  color: var(--danger);
}

.message {
  display: grid;
  gap: 12px;
  padding-top: 32px;
}

.message > .secondary {
  margin-bottom: 12px;
  font-size: inherit;
}

.reference strong {
  width: fit-content;
  padding: 4px 12px;
  border-radius: 4px;
  background: var(--accent);
  color: var(--onAccent);
  font-size: 1.625rem;
  letter-spacing: 0.05em;
  user-select: all;
}
