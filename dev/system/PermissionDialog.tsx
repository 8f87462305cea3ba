import { showModalElement } from './mountElement';

function PermissionDialog(props: { question: string; onClose: (isAllowed: boolean) => void }) {
  const { question, onClose } = props;
  return (
    <div className="system-ui system-backdrop">
      <div className="system-dialog" role="alertdialog" aria-modal aria-label={question}>
        <h2>{question}</h2>
        <div className="system-dialog-actions">
          <button onClick={() => onClose(false)}>Don’t allow</button>
          <button autoFocus className="system-filled" onClick={() => onClose(true)}>
            Allow
          </button>
        </div>
      </div>
    </div>
  );
}

export function askPermission(question: string): Promise<boolean> {
  return showModalElement((onClose) => <PermissionDialog question={question} onClose={onClose} />);
}
