.bubble {
  --accent: var(--bubble-neutral);
  position: absolute;
  width: 232px;
  overflow: hidden;
  border: 2px solid var(--accent);
  border-radius: 14px;
  background: var(--bubble-background);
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
  border-width: 5px;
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
  gap: 3px;
  padding: 8px 10px;
}

.bubble-value {
  font-size: 22px;
}

.bubble-verdict {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 2px 8px 6px;
  outline: 1px solid var(--accent);
  background: var(--accent);
  color: var(--bubble-onVerdict);
  font-size: 19px;
}

.bubble-net,
.bubble-row {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 6px;
}

.bubble-net b {
  font-size: 40px;
  line-height: 1.05;
}

.bubble-row {
  justify-content: space-between;
}

.bubble-buttons:not(:empty) {
  display: flex;
  gap: 6px;
  padding: 0 6px 6px;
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
