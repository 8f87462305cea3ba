import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { DeviceControls } from '../device/deviceControls';
import type { DeviceState } from '../device/deviceState';
import type { PreviewDevice } from '../device/previewDevice';
import { CreateFileForm } from './CreateFileForm';
import { setFrameAppearance } from './frame';
import { HandoffList } from './HandoffList';
import { LabeledSwitch, SegmentedControl } from './PanelInputs';

const SWITCHES = [
  ['isDriveConnected', 'USB drive plugged in'],
  ['isDiskSlow', 'Slow disk'],
  ['isDiskFull', 'Full disk'],
  ['hasShellApp', 'Shell app installed'],
] as const;

/** Drops the `os` parameter, which would override the stored platform. */
function reloadApp(): void {
  const parameters = new URLSearchParams(window.parent.location.search);
  parameters.delete('os');
  window.location.replace(`/?${parameters}`);
}

/** With no stored state, the next launch deletes the databases and the changed volumes. */
function resetDevice(): void {
  localStorage.clear();
  reloadApp();
}

export function ControlPanel(props: { device: PreviewDevice; controls: DeviceControls }) {
  const { device, controls } = props;
  const state = useStore(device.store);
  useEffect(() => setFrameAppearance(state.formFactor, state.colorScheme), [state]);

  /** Capabilities are read once, at launch. */
  async function restartApp(changes: Partial<DeviceState>): Promise<void> {
    controls.setDeviceState(changes);
    await controls.saveVolumes();
    reloadApp();
  }

  return (
    <>
      <h1>Filespot preview</h1>
      <p>The real app on a simulated device.</p>
      <section>
        <h2>Device</h2>
        <div className="shell-buttons">
          <SegmentedControl
            label="Platform"
            options={{ android: 'Android', ios: 'iOS' }}
            value={state.platform}
            onChange={(platform) => restartApp({ platform })}
          />
          <SegmentedControl
            label="Size"
            options={{ phone: 'Phone', tablet: 'Tablet' }}
            value={state.formFactor}
            onChange={(formFactor) => restartApp({ formFactor })}
          />
        </div>
        <SegmentedControl
          label="Appearance"
          options={{ system: 'System', light: 'Light', dark: 'Dark' }}
          value={state.colorScheme}
          onChange={(colorScheme) => controls.setDeviceState({ colorScheme })}
        />
        {SWITCHES.map(([key, label]) => (
          <LabeledSwitch
            key={key}
            label={label}
            isOn={state[key]}
            onChange={(isOn) => controls.setDeviceState({ [key]: isOn })}
          />
        ))}
        <LabeledSwitch
          label="Index limit reached"
          isOn={state.isIndexFull}
          onChange={(isIndexFull) => restartApp({ isIndexFull })}
        />
      </section>
      <section>
        <h2>Events</h2>
        <CreateFileForm device={device} controls={controls} />
        <div className="shell-buttons">
          <button onClick={controls.leaveAndReturn}>Leave and return</button>
          <button onClick={controls.runBackgroundSync}>Background sync</button>
          <button onClick={controls.revokeAccess}>Revoke access</button>
          <button disabled={!state.isNotificationVisible} onClick={controls.tapNotification}>
            Tap notification
          </button>
          <button onClick={() => controls.crashApp('Crash requested in the control panel')}>
            Crash app
          </button>
          <button onClick={() => restartApp({})}>Restart app</button>
          <button onClick={resetDevice}>Reset device</button>
        </div>
      </section>
      <section>
        <h2>Sent to other apps</h2>
        <HandoffList log={device.log} />
      </section>
    </>
  );
}
