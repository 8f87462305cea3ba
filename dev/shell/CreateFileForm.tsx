import { useState, type SubmitEvent } from 'react';
import { useStore } from 'zustand';

import { joinPath } from '@/lib/path';
import { isSinglePathSegment } from '@test/fakes/memoryVolume';

import type { DeviceControls } from '../device/deviceControls';
import type { PreviewDevice } from '../device/previewDevice';

/** Creates a file, as another app would, in the first directory that the app has access to. */
export function CreateFileForm(props: { device: PreviewDevice; controls: DeviceControls }) {
  const { device, controls } = props;
  const grants = useStore(device.store, (state) => state.grants);
  const root = Object.values(grants).find((grant) => !grant.isRevoked)?.root;
  const [name, setName] = useState('new.txt');
  const [message, setMessage] = useState('');

  function createFile(event: SubmitEvent): void {
    event.preventDefault();
    if (!root) return setMessage('Choose a folder in the app first.');
    if (!isSinglePathSegment(name)) return setMessage('Type a file name without a slash.');
    const path = joinPath(root.canonicalPath, name);
    if (controls.hasPath(path)) return setMessage(`${name} exists already.`);
    controls.createFile(path);
    setMessage(`Created in ${root.name}. Leave and return to sync.`);
  }

  return (
    <>
      <form className="shell-buttons" onSubmit={createFile}>
        <input
          aria-label="File name"
          value={name}
          onChange={(event) => setName(event.target.value)}
        />
        <button>Create file</button>
      </form>
      <p role="status">{message}</p>
    </>
  );
}
