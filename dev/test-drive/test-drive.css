.test-drive {
  flex: 1;
  display: flex;
  justify-content: safe center;
  align-items: safe center;
  gap: 32px;
  min-width: 0;
  padding: 0 24px;
  overflow: auto;
  background: var(--surface);
  color: var(--text);
  font:
    14px / 1.35 Overpass,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

:where(.test-drive *) {
  box-sizing: border-box;
  margin: 0;
}

.test-drive svg {
  flex: none;
  stroke-width: 2.25;
}

@media (width >= 780px) {
  .test-drive .narrow-only {
    display: none;
  }
}

@media (width < 780px) {
  .test-drive {
    padding: 0;
  }

  .test-drive[data-panel-open="false"] .panel,
  .test-drive[data-panel-open="true"] .phone {
    visibility: hidden;
  }
}
