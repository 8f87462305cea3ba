const PANEL_ID = 'preview-panel';

export function isInsideFrame(): boolean {
  return window.frameElement !== null;
}

/** The app runs in an iframe, so that it measures the phone and not the browser window. */
export function showFrame(): void {
  document.body.innerHTML = `
    <main class="shell">
      <iframe class="shell-device" title="Filespot"></iframe>
      <aside class="shell-panel" id="${PANEL_ID}"></aside>
    </main>`;
  document.querySelector('iframe')?.setAttribute('src', window.location.href);
}

/** Called inside the frame, whose code owns the device and so renders its controls. */
export function getPanelElement(): HTMLElement {
  const panel = window.parent.document.getElementById(PANEL_ID);
  if (!panel) throw new Error(`The parent document has no element with id ${PANEL_ID}`);
  return panel;
}

/** The iframe's `color-scheme` decides `prefers-color-scheme` inside it. */
export function setFrameAppearance(formFactor: string, colorScheme: string): void {
  window.frameElement?.setAttribute('data-form-factor', formFactor);
  window.frameElement?.setAttribute('data-color-scheme', colorScheme);
}
