import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Renders `element` in a React root of its own, outside the app. Returns its unmount function. */
export function mountElement(element: ReactNode, parent: HTMLElement = document.body): () => void {
  const container = parent.appendChild(parent.ownerDocument.createElement('div'));
  const root = createRoot(container);
  root.render(element);
  window.addEventListener('pagehide', () => container.remove());
  return () => {
    root.unmount();
    container.remove();
  };
}

/** Shows an element until it calls `onClose`, and resolves with the value that it passes. */
export function showModalElement<Result>(
  renderElement: (onClose: (result: Result) => void) => ReactNode,
): Promise<Result> {
  return new Promise((resolve) => {
    const unmountElement = mountElement(
      renderElement((result) => {
        unmountElement();
        resolve(result);
      }),
    );
  });
}
