form {
  display: grid;
  gap: 16px;
}

fieldset {
  padding: 0;
  border: 0;
}

label,
legend {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  padding: 0;
  font-size: 0.9375rem;
  font-weight: 700;
}

.field > * + * {
  margin-top: 6px;
}

noscript > p {
  margin-top: 6px;
}

textarea,
input[type='text'] {
  display: block;
  width: 100%;
  min-height: 52px;
  padding: 12px 14px;
  border: 1px solid var(--controlBorder);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  resize: vertical;
}

.field-error {
  color: var(--danger);
  font-size: 0.9375rem;
  font-weight: 700;
}

.field-error:empty {
  margin: 0;
}

.field:has(.field-error:not(:empty)) > :is(input, textarea, .photo-box) {
  border: 2px solid var(--danger);
}

.field:has(.field-error:not(:empty)) p.hint {
  display: none;
}

.choices {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.choice {
  justify-content: start;
  align-items: center;
  gap: 10px;
  min-height: 56px;
  padding: 6px 12px;
  border: 1px solid var(--controlBorder);
  border-radius: 8px;
  background: var(--surface);
  font-size: 1rem;
  line-height: 1.25;
  cursor: pointer;
}

.choice:has(:checked) {
  border-color: var(--primary);
  background: var(--surfaceSelected);
  box-shadow: inset 0 0 0 1px var(--primary);
}

.choice input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

.choice input:not(:checked) {
  border: 1px solid var(--controlBorder);
  border-radius: 50%;
  appearance: none;
}

.choice .hint {
  display: block;
}

.emergency {
  display: none;
}

.choices:has([value='critical']:checked) + .emergency {
  display: flex;
  margin-top: 8px;
}

.photo-box {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 8px;
  border: 1px dashed var(--controlBorder);
  border-radius: 12px;
  background: var(--surface);
}

.photo-box img {
  width: 128px;
  height: 96px;
  border-radius: 7px;
  object-fit: cover;
}

.photo-picker {
  position: relative;
  flex: 1 1 9rem;
}

.photo-picker:has([hidden]),
.photo-picker > .button {
  display: none;
}

.photo-box input {
  width: 100%;
  color: var(--textSecondary);
  font: inherit;
  font-size: 0.9375rem;
}

/* The script previews the photo, so the browser's own control and its file name are not needed. */
@media (scripting: enabled) {
  .photo-box:has(img[hidden]) {
    padding: 0;
    border: 0;
    border-radius: 10px;
    background: none;
  }

  .photo-picker > .button {
    display: flex;
  }

  .photo-picker > input {
    position: absolute;
    inset: 0;
    opacity: 0;
  }

  .photo-picker:has(:focus-visible) > .button {
    outline: 2px solid var(--primary);
    outline-offset: 2px;
  }
}

#open-camera {
  flex: 1 1 auto;
}

.button,
::file-selector-button {
  display: inline-flex;
  justify-content: center;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--controlBorder);
  border-radius: 8px;
  background: var(--surface);
  color: var(--textPrimary);
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

::file-selector-button {
  margin-right: 12px;
}

.button.primary {
  min-height: 52px;
  border: 0;
  background: var(--primary);
  color: var(--onPrimary);
}

.button:active {
  opacity: 0.8;
}

.button:disabled::before {
  width: 14px;
  height: 14px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  content: '';
}

@media (prefers-reduced-motion: no-preference) {
  .button:disabled::before {
    animation: rotate 0.8s linear infinite;
  }
}

@keyframes rotate {
  to {
    transform: rotate(1turn);
  }
}
