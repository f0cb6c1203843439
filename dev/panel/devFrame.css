.dev-frame {
  color-scheme: light dark;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-width: 0;
  background: light-dark(#e6ebf1, #070707);
}
.dev-frame main {
  display: flex;
  position: relative;
  width: 390px;
  height: min(844px, 100vh - 40px);
  overflow: hidden;
  border: 8px solid light-dark(#22272e, #3a3a3a);
  border-radius: 36px;
}
/* A phone draws no focus ring inside a field, and keeps a switch's thumb colour when it is on. */
:is(input, textarea)[dir] {
  outline: none;
}
div:has(+ input[role="switch"]) {
  background-color: #fff !important;
}
.dev-frame aside {
  color: light-dark(#333, #fff);
  font:
    14px Inter_400Regular,
    sans-serif;
}
.panel,
.system-settings {
  box-sizing: border-box;
  width: 320px;
  max-height: calc(100vh - 40px);
  overflow-y: auto;
  padding: 20px;
  border-radius: 16px;
  background: light-dark(#fff, #1e1e1e);
}
.dev-frame aside :is(h2, h3) {
  margin: 0;
  font:
    18px Inter_600SemiBold,
    sans-serif;
}
.dev-frame aside h3 {
  margin: 18px 0 6px;
  font-size: 14px;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
  accent-color: #2e7d32;
}
.panel code {
  padding: 3px 8px;
  border-radius: 6px;
  font-size: 15px;
  background: light-dark(#e8f5e9, #1f2e1f);
  user-select: all;
}
.system-settings {
  position: fixed;
  z-index: 2;
  top: 40%;
  left: calc(50% - 160px);
  box-shadow: 0 8px 40px #0006;
}
.system-settings button {
  width: 100%;
  min-height: 44px;
  margin-top: 16px;
  font: inherit;
}
.panel-toggle {
  display: none;
}

@media (max-width: 860px) {
  .dev-frame {
    flex-direction: column;
    align-items: stretch;
    gap: 0;
  }
  .dev-frame main {
    flex: 1;
    width: auto;
    min-height: 0;
    border: 0;
    border-radius: 0;
  }
  .panel-toggle {
    display: block;
    width: 100%;
    height: 44px;
    border: 0;
    color: inherit;
    background: none;
    font: inherit;
  }
  .panel {
    width: auto;
    max-height: 50vh;
    border-radius: 0;
  }
  [data-panel-open="false"] .panel {
    display: none;
  }
}
