/* Stand-ins for what the operating system draws over the app. */

:root {
  --inset-top: 0px;
  --inset-bottom: 0px;
}

:root:has(.system-bars) {
  --inset-top: 36px;
  --inset-bottom: 24px;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures them. */
:root:has(.system-bars) div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* A phone's scroll indicators take no room. */
:root:has(.system-bars) * {
  scrollbar-width: none;
}

.system-bars > * {
  position: fixed;
  z-index: 3000;
  /* Black over a light screen and white over a dark one. */
  backdrop-filter: grayscale(1) invert(1) contrast(50);
  mask: center / contain no-repeat;
  pointer-events: none;
}

.system-time,
.system-status-icons {
  top: 12px;
  width: 60px;
  height: 14px;
}

.system-time {
  left: 26px;
}

.system-status-icons {
  right: 24px;
}

.system-gesture-bar {
  bottom: 8px;
  left: calc(50% - 54px);
  width: 108px;
  height: 4px;
  border-radius: 2px;
}

.system-drag-source {
  display: flex;
  flex-direction: column;
}

.system-notice {
  position: fixed;
  inset: 40% 32px auto;
  color: #737373;
  font: 16px/24px system-ui;
  text-align: center;
  animation: system-fade-in 0.2s 1.5s backwards;
}

@keyframes system-fade-in {
  from {
    opacity: 0;
  }
}

.system-ui {
  --surface: light-dark(#f8f9ff, #14171d);
  --accent: light-dark(#3a5a94, #abc4fa);
  --tint: light-dark(#dde5f8, #29364e);
  position: fixed;
  inset: 0;
  z-index: 2000;
  display: flex;
  color: light-dark(#191c22, #e2e3ea);
  color-scheme: light dark;
  font: 16px/22px DMSans-Regular;
  animation: system-fade-in 0.12s;

  h2 {
    font: 22px/28px DMSans-Medium;
  }
  small {
    color: light-dark(#565b66, #a9adb8);
    font-size: 13px;
  }

  button {
    min-height: 44px;
    padding: 0 12px;
    border-radius: 22px;
    color: var(--accent);
    font-family: DMSans-Medium;

    &:enabled:hover {
      background: var(--tint);
    }

    &.system-filled,
    &.system-filled:enabled:hover {
      background: var(--accent);
      color: var(--surface);
    }
  }

  .system-row {
    display: flex;
    align-items: center;
    gap: 16px;
    width: 100%;
    padding: 10px 12px;
    border-radius: 16px;
    color: inherit;
    text-align: start;

    &:disabled {
      opacity: 0.55;
    }
  }
}

.system-row-icon {
  display: grid;
  flex: 0 0 44px;
  place-items: center;
  height: 44px;
  border-radius: 50%;
  background: var(--tint);
  color: var(--accent);
}

.system-row-text {
  display: grid;

  > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  small {
    font-family: DMSans-Regular;
  }
}

.system-picker {
  flex-direction: column;
  padding: var(--inset-top) 8px var(--inset-bottom);
  background: var(--surface);

  header {
    display: flex;
    align-items: center;
    height: 64px;
  }
  h2 {
    flex: 1;
    overflow: hidden;
    padding-left: 12px;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  footer {
    display: grid;
    padding: 12px;
    text-align: center;
  }
}

.system-picker-list {
  flex: 1;
  overflow-y: auto;
}

.system-backdrop {
  align-items: center;
  justify-content: center;
  background: #0008;
}

.system-dialog {
  width: min(328px, 100% - 32px);
  padding: 24px 20px 16px;
  border-radius: 28px;
  background: var(--surface);
}

.system-dialog-actions {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
  margin-top: 20px;

  button {
    padding: 0 18px;
  }
}

.system-month {
  display: flex;
  align-items: center;
  margin-top: 12px;

  span {
    flex: 1;
  }
}

.system-ui .system-calendar {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  text-align: center;

  button {
    min-height: 40px;
    padding: 0;
  }
}
