/* The page around the phone. */

.shell {
  --text-secondary: light-dark(#525252, #a3a3a3);
  --accent: light-dark(#1d4ed8, #60a5fa);
  --card: light-dark(#fff, #232428);
  --control: light-dark(#eef0f4, #34363c);
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100vh;
  background: light-dark(#dfe3ec, #151619);
  color: light-dark(#171717, #fafafa);
  color-scheme: light dark;
  font:
    14px/20px system-ui,
    sans-serif;
}

.shell-device {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 10px solid #08080a;
  border-radius: 46px;
  background: #08080a;
  box-shadow:
    0 0 0 2px #55585f,
    0 24px 60px #0004;

  &[data-form-factor='tablet'] {
    width: min(820px, 100vw - 440px);
    height: min(1100px, 100vh - 56px);
    border-radius: 32px;
  }
  &[data-color-scheme='light'] {
    color-scheme: light;
  }
  &[data-color-scheme='dark'] {
    color-scheme: dark;
  }
}

.shell-panel {
  flex: 0 0 330px;
  height: min(864px, 100vh - 36px);
  overflow-y: auto;

  h1 {
    margin: 8px 0 2px;
    font-size: 22px;
    font-weight: 700;
    line-height: 28px;
  }
  h2 {
    margin: 0;
    font-size: 14px;
    font-weight: 600;
  }
  p {
    margin: 0;
    color: var(--text-secondary);
  }
  p:empty {
    display: none;
  }
  a {
    color: var(--accent);
  }

  section {
    display: grid;
    gap: 10px;
    margin-top: 14px;
    padding: 14px 16px 16px;
    border-radius: 16px;
    background: var(--card);
  }

  button,
  form input {
    min-width: 0;
    height: 34px;
    border: 0;
    border-radius: 9px;
    background: var(--control);
    color: inherit;
    font: inherit;
  }

  form input {
    padding: 0 10px;
    background: none;
    box-shadow: inset 0 0 0 1px #8888;
  }
  button:enabled {
    cursor: pointer;
  }
  button:enabled:hover {
    filter: brightness(0.95);
  }
  button:disabled {
    opacity: 0.45;
  }
}

.shell-buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.shell-segments {
  display: flex;
  border-radius: 9px;
  background: var(--control);

  button {
    flex: 1;
  }
  button[aria-pressed='true'] {
    background: var(--accent);
    color: var(--card);
  }
}

.shell-switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  cursor: pointer;

  input {
    width: 38px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    appearance: none;
    background: radial-gradient(circle, #fff 8px, #0000 9px) left / 22px no-repeat #8b8f98;
    transition: background 0.12s;

    &:checked {
      background-color: var(--accent);
      background-position: right;
    }
  }
}

.shell-log {
  display: grid;
  gap: 10px;
  margin: 0;
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
  white-space: pre-line;

  strong {
    display: block;
  }
}
