/* The wide-window layout: the phone beside the dev controls. */

.shell {
  display: flex;
  box-sizing: border-box;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 5vw, 72px);
  padding: 16px;
  background: light-dark(#e9eff0, #0a1013);
  color: var(--text);
}

.phone {
  box-sizing: border-box;
  flex: none;
  width: 410px;
  height: min(864px, 100%);
  border: 10px solid light-dark(#17232b, #2a373e);
  border-radius: 32px;
  box-shadow: 0 24px 60px rgb(11 45 50 / 25%);
}

.controls {
  display: grid;
  width: 440px;
  max-height: 100%;
  gap: 18px;
  overflow-y: auto;
}
.controls h1 {
  margin: 0 0 4px;
  color: var(--primary);
  font-size: 26px;
  letter-spacing: -0.02em;
}
.controls p {
  margin: 0;
  color: var(--secondary-text);
  font-size: 13px;
  line-height: 1.45;
}

.controls h2 {
  margin: 0 0 8px;
  color: var(--secondary-text);
  font-size: 12px;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.accounts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.account,
.settings {
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

.account {
  display: grid;
  gap: 2px;
  padding: 10px 12px;
  text-align: left;
}
.account small {
  overflow: hidden;
  color: var(--secondary-text);
  font-size: 11px;
  text-overflow: ellipsis;
}
.account:hover {
  border-color: var(--primary);
}
.account[aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--primary-tint);
  color: var(--primary);
}

.setting {
  display: flex;
  height: 42px;
  align-items: center;
  justify-content: space-between;
  padding: 0 12px;
}
.setting + .setting {
  border-top: 1px solid var(--border);
}
.setting button {
  padding: 6px 12px;
  border-radius: 8px;
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 13px;
  font-weight: 600;
}

.setting input {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, #ffffff 9px, transparent 10px) left / 24px
    no-repeat light-dark(#aab5bc, #46555e);
  cursor: pointer;
  transition: background 120ms;
}

.setting input:checked {
  background-color: var(--primary);
  background-position: right;
}

.controls code {
  white-space: nowrap;
}
