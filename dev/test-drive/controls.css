.row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  min-height: 38px;
}

.button,
.field,
.segments {
  min-height: 34px;
  border: 1px solid var(--hairline);
  border-radius: 8px;
  background: var(--background);
  color: var(--text);
  font: inherit;
}

.button {
  position: relative;
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 8px;
  padding: 0 12px;
  color: var(--action);
  font-weight: 600;
  cursor: pointer;
}

.button:hover {
  border-color: var(--action);
}

.test-drive button:active {
  opacity: 0.7;
}

.button-row {
  display: flex;
  gap: 8px;
}

.button-row > * {
  flex: 1 1 auto;
  white-space: nowrap;
}

.field {
  width: 100%;
  min-width: 0;
  padding: 0 8px;
}

.field[aria-invalid="true"] {
  border-color: var(--negative);
}

/* An invisible input that fills its label. */
.cover {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  font-size: 0;
  cursor: pointer;
}

.segments {
  display: flex;
  padding: 2px;
}

.segments label {
  position: relative;
  display: grid;
  place-items: center;
  min-width: 40px;
  padding: 0 10px;
  border-radius: 6px;
  font-weight: 600;
  white-space: nowrap;
}

.segments label:has(:checked) {
  background: var(--action);
  color: var(--onAction);
}

label:has(> .cover:focus-visible) {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}

.switch {
  flex: none;
  width: 44px;
  height: 26px;
  padding: 3px;
  border-radius: 13px;
  background: var(--secondaryText);
  appearance: none;
  cursor: pointer;
}

.switch::before {
  content: "";
  display: block;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: var(--background);
  transition: margin 120ms;
}

.switch:checked {
  background: var(--action);
}

.switch:checked::before {
  margin-left: 18px;
}

@media (width < 780px) {
  .row {
    min-height: 56px;
  }

  .button,
  .field,
  .segments label {
    min-width: 44px;
    min-height: 44px;
  }
}
