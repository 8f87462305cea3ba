// Runs in the page before the app. Plain JavaScript, because Playwright injects it as it is.

const PERFORMED_WORK_FLAG = 1;

/** Component name → render count, while a recording runs. */
window.renderCounts = null;
window.keystrokeDurationsMs = [];

function countRenders(fiber) {
  const previous = fiber.alternate;
  const name = typeof fiber.type === 'function' ? fiber.type.name : '';
  if (name && fiber.flags & PERFORMED_WORK_FLAG) {
    window.renderCounts[name] = (window.renderCounts[name] ?? 0) + 1;
  }
  if (previous && previous.child === fiber.child) return;
  for (let child = fiber.child; child; child = child.sibling) countRenders(child);
}

// The hook through which React reports each commit to its developer tools.
window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot(_rendererId, root) {
    if (window.renderCounts) countRenders(root.current);
  },
};

// A message posted from an animation frame arrives once that frame is painted.
window.addEventListener(
  'keypress',
  ({ timeStamp }) => {
    const channel = new MessageChannel();
    channel.port1.onmessage = () => window.keystrokeDurationsMs.push(performance.now() - timeStamp);
    requestAnimationFrame(() => channel.port2.postMessage(null));
  },
  { capture: true },
);
