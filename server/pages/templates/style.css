:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #edf0f5;
  --text: #0e1420;
  --secondary-text: #4a5464;
  --hairline: #d3d9e2;
  --sign: #0a3a8c;
  --action: #0a3a8c;
  --negative: #b0161e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #101318;
    --surface: #1e242d;
    --text: #f3f5f9;
    --secondary-text: #aab4c3;
    --hairline: #323a47;
    --sign: #12408f;
    --action: #9cc2ff;
    --negative: #ff9188;
  }
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem / 1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  padding: 24px;
  border-radius: 14px;
  outline: 2px solid #ffffff;
  outline-offset: -8px;
  background: var(--sign);
  color: #ffffff;
}

h1 {
  margin: 0;
  font-size: 1.625rem;
  line-height: 1.2;
}

h2,
.summary {
  margin: 24px 0 8px;
  font-size: 1.1875rem;
  font-weight: 600;
}

p {
  margin: 12px 0;
}

header p {
  margin: 0;
}

a {
  color: var(--action);
}

label {
  font-weight: 600;
}

input,
button {
  box-sizing: border-box;
  width: 100%;
  min-height: 56px;
  margin-top: 8px;
  padding: 0 16px;
  border-radius: 8px;
  font: inherit;
}

input {
  border: 1px solid var(--secondary-text);
  background: var(--surface);
  color: inherit;
}

button {
  border: 0;
  background: var(--action);
  color: var(--background);
  font-weight: 600;
}

button:active {
  opacity: 0.8;
}

footer {
  margin-top: 32px;
  border-top: 1px solid var(--hairline);
}

nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 16px;
  line-height: 48px;
}

.destructive {
  background: var(--negative);
}

.secondary {
  background: var(--surface);
  color: var(--action);
}

.caution {
  padding: 12px 16px;
  border-radius: 8px;
  background: #ffc72c;
  color: #0e1420;
}

.note {
  color: var(--secondary-text);
  font-size: 0.875rem;
}

#error {
  margin: 8px 0;
  color: var(--negative);
}
