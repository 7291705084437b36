/* Plain CSS, since Tailwind classes used here would reach the iPhone's stylesheet too. */
@layer reset {
  :is(.pv aside, .pv-message) *,
  .pv-phone input[type='datetime-local'] {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    border: 0 solid;
  }

  .pv aside :is(button, input, select) {
    background: none;
    color: inherit;
    font: inherit;
  }
}

.pv {
  color-scheme: light dark;
  --pv-desk: light-dark(#e7e8ec, #141417);
  --pv-card: light-dark(#fff, #212126);
  --pv-fill: light-dark(#f0f0f3, #303037);
  --pv-line: light-dark(#e1e1e6, #393941);
  --pv-text: light-dark(#18181b, #f4f4f5);
  --pv-muted: light-dark(#5c5c65, #adadb6);
  --pv-accent: #006fd6;
  --pv-accent-ink: light-dark(#005fba, #7cc0ff);
  display: flex;
  flex: 1;
  min-width: 0;
  background: var(--pv-desk);
}

.pv-phone {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
  /* Keeps the app's fixed elements inside the frame. */
  contain: paint;
}

.pv-panel,
.pv-message {
  display: flex;
  flex-direction: column;
  gap: 14px;
  color: var(--pv-text);
  font:
    14px/1.4 Inter-Regular,
    system-ui,
    sans-serif;
}

.pv-message {
  align-items: center;
  justify-content: center;
  padding: 24px;
  text-align: center;
}

.pv-panel {
  overflow-y: auto;
  scrollbar-width: thin;
}

.pv-panel header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
  padding: 0 4px;
}

:is(.pv-panel, .pv-message) h1 {
  font:
    26px/1.25 Inter-SemiBold,
    system-ui,
    sans-serif;
  letter-spacing: -0.02em;
}

.pv-handle {
  position: fixed;
  top: 0;
  left: 50%;
  display: flex;
  align-items: start;
  justify-content: center;
  min-width: 56px;
  height: 44px;
  translate: -50%;
  cursor: pointer;
}

.pv-handle span {
  min-width: 40px;
  min-height: 5px;
  border-radius: 0 0 8px 8px;
  background: light-dark(#c4c4cc, #55555e);
}

.pv-handle[data-inviting='true'] span {
  padding: 0 10px;
  background: var(--pv-accent);
  color: #fff;
  font:
    11px/16px Inter-Medium,
    system-ui,
    sans-serif;
}

@media (width < 860px) {
  .pv-panel {
    position: fixed;
    inset: 0;
    padding: 16px;
    background: var(--pv-desk);
  }

  [data-open='false'] > .pv-panel {
    display: none;
  }

  .pv:has([data-open='true']) .pv-phone {
    opacity: 0;
    visibility: hidden;
  }
}

@media (width >= 860px) {
  .pv {
    align-items: center;
    justify-content: center;
    gap: 44px;
  }

  .pv-phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border-radius: 32px;
    box-shadow:
      0 0 0 9px #0b0b0d,
      0 0 0 11px #55555e,
      0 28px 70px #0005;
  }

  .pv-panel {
    position: relative;
    width: 400px;
    height: min(860px, 100vh - 24px);
  }

  .pv .pv-handle,
  .pv .pv-close {
    display: none;
  }
}

/* On an iPhone a covered screen keeps its layout, and neither a finger nor a key can reach it. */
.pv-phone [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

.pv-phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
