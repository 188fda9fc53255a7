body {
  --app-width: 100vw;
  --app-left: 0px;
  margin: 0;
  overflow: hidden;
  color: light-dark(#1c1b1f, #e6e1e5);
  font:
    14px/20px Roboto_400Regular,
    sans-serif;
}

body:has(> div > .panel) {
  --app-width: 390px;
  --app-left: calc(50vw - 390px);
}

#root {
  display: flex;
  height: 100dvh;
  width: var(--app-width);
  margin-left: var(--app-left);
  outline: 1px solid light-dark(#cac4d0, #49454f);
}

.panel {
  position: fixed;
  inset: 0 auto 0 50vw;
  width: 360px;
  padding: 0 32px;
  overflow-y: auto;
}

.panel h2 {
  margin: 24px 0 8px;
  font-size: 14px;
  color: light-dark(#6750a4, #d0bcff);
}
.panel ol {
  margin: 0 0 8px;
  padding: 0;
}
.panel li {
  overflow: hidden;
  white-space: nowrap;
  text-overflow: ellipsis;
}
.panel label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 32px;
}
.panel button {
  margin: 0 8px 8px 0;
  padding: 8px 12px;
}

.tray {
  position: fixed;
  top: 0;
  left: var(--app-left);
  width: var(--app-width);
  max-height: 45vh;
  overflow-y: auto;
}

.notification {
  display: flex;
  flex-wrap: wrap;
  margin: 8px 8px 12px;
  border-radius: 20px;
  background: light-dark(#ffffff, #36343b);
  box-shadow: 0 2px 8px rgb(0 0 0 / 40%);
}

.notification button {
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  background: none;
  color: light-dark(#6750a4, #d0bcff);
  font: inherit;
  cursor: pointer;
}

.notification .notification-body {
  display: grid;
  gap: 2px;
  width: 100%;
  padding-top: 12px;
  color: inherit;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.notification strong {
  font:
    16px/22px Roboto_700Bold,
    sans-serif;
}
.notification .notification-dismiss {
  margin-left: auto;
  color: inherit;
}

.tab-notice {
  position: fixed;
  inset: 40% 24px auto;
  font-size: 18px;
  line-height: 26px;
  text-align: center;
}
