.panel {
  flex: 0 1 840px;
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  grid-auto-rows: max-content;
  gap: 12px 32px;
  height: min(100%, 720px);
  padding: 14px 4px 4px;
  overflow-y: auto;
}

.panel h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 4px;
  padding-bottom: 4px;
  border-bottom: 1px solid var(--hairline);
  font-size: 16px;
  font-weight: 800;
}

.sign,
.guide {
  min-height: 98px;
  padding: 12px 20px;
  border-radius: 14px;
  outline: 2px solid;
  outline-offset: -7px;
}

.sign {
  align-content: center;
  background: var(--sign);
  color: white;
}

.sign h1 {
  font-size: 22px;
  font-weight: 800;
}

.guide {
  display: flex;
  align-items: center;
  gap: 16px;
  background: var(--caution);
  color: var(--road);
  font-size: 16px;
  font-weight: 600;
}

.guide-step {
  font-size: 26px;
  font-weight: 800;
}

.column,
.stack {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.column {
  gap: 12px;
}

.note {
  color: var(--secondaryText);
}

.error {
  color: var(--negative);
  font-weight: 600;
}

.samples,
.offer-fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(72px, 1fr));
  gap: 6px;
  margin-top: 4px;
}

.samples .button {
  flex-direction: column;
  gap: 0;
  min-height: 56px;
  padding: 4px;
  border: 0;
  background: var(--action);
  color: var(--onAction);
  font-size: 13px;
  font-weight: 400;
}

.samples strong {
  font-size: 16px;
}

.offer-fields .note {
  font-size: 12px;
  white-space: nowrap;
}

.button.drop-zone {
  min-height: 48px;
  border: 2px dashed var(--action);
  background: none;
}

.outputs {
  display: grid;
  grid-template-columns: 96px minmax(0, 1fr);
  row-gap: 8px;
  margin-top: 8px;
  overflow-wrap: anywhere;
}

.outputs samp {
  font:
    800 16px Overpass,
    sans-serif;
  user-select: all;
}

@media (width < 780px) {
  .panel {
    position: fixed;
    inset: 0;
    height: 100%;
    padding: 16px;
    scroll-padding-top: 64px;
  }

  .panel > .narrow-only {
    position: sticky;
    top: -12px;
    z-index: 1;
  }

  .samples {
    grid-template-columns: 1fr 1fr;
  }
}
