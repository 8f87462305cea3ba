import { useStore } from 'zustand';

import type { HandoffLog } from '../device/handoffLog';

export function HandoffList({ log }: { log: HandoffLog }) {
  const records = useStore(log.records);
  if (records.length === 0) return <p>What the app opens, shares, copies or drags shows here.</p>;

  const items = records.map(({ action, detail, downloadUri }, index) => (
    <li key={index}>
      <strong>{action}</strong>
      {downloadUri ? (
        <a href={downloadUri} download={detail}>
          {detail}
        </a>
      ) : (
        detail
      )}
    </li>
  ));
  return <ul className="shell-log">{items.reverse()}</ul>;
}
