/* The page, and the parts that a phone's operating system would draw. */

:root {
  color-scheme: light dark;
  --primary: light-dark(#0b5d66, #5cc8d1);
  --on-primary: light-dark(#ffffff, #06282c);
  --primary-tint: light-dark(#e3f2f3, #12353a);
  --background: light-dark(#f5f7f8, #0e1519);
  --surface: light-dark(#ffffff, #182227);
  --border: light-dark(#e3e7ea, #2a373e);
  --text: light-dark(#17232b, #edf2f4);
  --secondary-text: light-dark(#55636d, #a3b1ba);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--background);
  color: var(--text);
  font:
    15px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
}

/*
 * A covered screen keeps its layout on a phone. With `display: none`, FlashList
 * would measure its rows as empty and render all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone's scroll indicators take no layout space. */
* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input:not([type='checkbox']),
textarea {
  outline: none;
}

/* Set by dev/device/fontScale.ts. It overrides the components' inline styles. */
[data-font-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.device-fill {
  flex: 1;
  width: 100%;
  min-height: 0;
  border: 0;
}

.signature-pad {
  position: relative;
  background: #ffffff;
}

.signature-pad canvas {
  position: absolute;
  width: 100%;
  height: 100%;
  cursor: crosshair;
  touch-action: none;
}

.picker-backdrop {
  position: fixed;
  inset: 0;
  background: rgb(0 0 0 / 45%);
}

.picker {
  position: fixed;
  inset: auto 0 0;
  display: grid;
  gap: 16px;
  padding: 24px 16px 16px;
  border-radius: 16px 16px 0 0;
  background: var(--surface);
}

.picker h2 {
  margin: 0;
  font-size: 18px;
}
.picker-row {
  display: flex;
  gap: 12px;
}
.picker-row > * {
  flex: 1;
  min-width: 0;
}

.picker label {
  display: grid;
  gap: 6px;
  color: var(--secondary-text);
  font-size: 13px;
  font-weight: 600;
}

.picker input {
  box-sizing: border-box;
  width: 100%;
  min-width: 0;
  height: 48px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--background);
  color: var(--text);
  font: inherit;
  font-size: 15px;
  font-weight: 400;
}

.picker input:focus {
  border-color: var(--primary);
}

.picker button {
  height: 52px;
  border-radius: 10px;
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 16px;
  font-weight: 600;
}

.picker button[type='submit'] {
  background: var(--primary);
  color: var(--on-primary);
}

.notification {
  position: fixed;
  z-index: 10000;
  inset: 8px 8px auto;
  display: flex;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 6px 24px rgb(0 0 0 / 30%);
}

.notification-content {
  display: grid;
  flex: 1;
  gap: 2px;
  padding: 12px 0 12px 16px;
  text-align: left;
}
.notification-content small {
  color: var(--secondary-text);
}
.notification-dismiss {
  width: 48px;
  color: var(--secondary-text);
  font-size: 22px;
}
