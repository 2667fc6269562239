.bubble {
  --accent: var(--bubble-neutral);
  position: absolute;
  width: 232px;
  padding: 2px;
  border-radius: 14px;
  background: var(--accent);
  color: var(--bubble-text);
  font-size: 14px;
  user-select: none;
}

.bubble[data-accent="green"] {
  --accent: var(--bubble-green);
}

.bubble[data-accent="red"] {
  --accent: var(--bubble-red);
}

.bubble[data-type="offer"] {
  padding: 5px;
}

.bubble[data-type="idle"]:has(.bubble-buttons:empty) {
  width: max-content;
}

:where(.bubble) button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

:where(.bubble) b {
  font-size: 17px;
}

:where(.bubble) small {
  color: var(--bubble-secondaryText);
  font-size: inherit;
}

.bubble-body {
  display: block;
  width: 100%;
  text-align: left;
  cursor: grab;
  touch-action: none;
}

.bubble-lines {
  display: grid;
  padding: 8px;
  border-radius: 12px;
  background: var(--bubble-background);
}

.bubble:has(.bubble-buttons button) .bubble-lines {
  border-radius: 12px 12px 0 0;
}

.bubble-value {
  font-size: 22px;
}

.bubble-verdict {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 2px 8px;
  color: var(--bubble-onVerdict);
  font-size: 19px;
}

.bubble-net,
.bubble-row {
  display: flex;
  align-items: center;
  gap: 8px;
}

.bubble-figure {
  flex: none;
  white-space: nowrap;
}

.bubble-row {
  justify-content: space-between;
}

.bubble-buttons:not(:empty) {
  display: flex;
  gap: 8px;
  padding: 0 8px 8px;
  border-radius: 0 0 12px 12px;
  background: var(--bubble-background);
}

.bubble-buttons button {
  flex: 1;
  height: 56px;
  border-radius: 8px;
  background: var(--bubble-buttonSurface);
  font-size: 17px;
  font-weight: 700;
  cursor: pointer;
}

.bubble-buttons [data-action="took"] {
  background: var(--bubble-text);
  color: var(--bubble-onVerdict);
}

.bubble-buttons :disabled {
  opacity: 0.5;
}
