.phone {
  flex: none;
  display: grid;
  grid-template: 32px 640px / 360px;
  padding: 6px 10px 14px;
  border-radius: 30px;
  outline: 2px solid var(--hairline);
  background: var(--road);
}

.status-bar,
.status-bar button,
.status-icons {
  display: flex;
  align-items: center;
  gap: 4px;
}

.status-bar {
  justify-content: space-between;
  padding: 0 10px;
  color: white;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

.status-bar button {
  height: 26px;
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
  background: var(--caution);
  color: var(--road);
  font: inherit;
  cursor: pointer;
}

.display {
  position: relative;
  overflow: hidden;
  border-radius: 6px 6px 18px 18px;
  background: var(--background);
  font:
    16px / 1.2 Roboto,
    Arial,
    sans-serif;
}

.display > :not(.bubble) {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
}

.display .button {
  min-height: 52px;
  padding: 0 24px;
  border-radius: 26px;
}

.ride-app {
  background: black;
  object-fit: contain;
  object-position: bottom;
}

.lock-screen {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 24px;
  background: var(--road);
  color: white;
}

.lock-screen time {
  font-size: 56px;
}

.system-page,
.system-prompt > div {
  display: grid;
  align-content: start;
  gap: 24px;
  padding: 32px 24px 24px;
  background: var(--surface);
}

.system-page h2 {
  font-size: 30px;
  font-weight: 400;
}

.system-prompt {
  display: grid;
  align-content: center;
  padding: 24px;
  background: var(--scrim);
}

.system-prompt > div {
  gap: 8px;
  border-radius: 28px;
}

.system-prompt p {
  margin-bottom: 16px;
  font-size: 20px;
  text-align: center;
}

@media (width < 780px) {
  .phone {
    flex: 1;
    grid-template: 32px 1fr / minmax(0, 1fr);
    height: 100%;
    padding: 0;
  }

  .phone,
  .display {
    border-radius: 0;
  }
}
