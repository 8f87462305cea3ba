import type { Scene } from '../scene';

/** The preview's stand-ins for the operating system. */
export default [
  {
    name: 'system-picker-volumes',
    rootPath: null,
    arrange: (preview) => preview.pressButton('Choose folder'),
  },
  {
    name: 'system-picker-directory',
    rootPath: null,
    async arrange(preview) {
      await preview.pressButton('Choose folder');
      await preview.pressButton(/^Sample phone/);
    },
  },
  {
    name: 'system-permission',
    arrange: (preview) => preview.device.setDeviceState({ isDriveConnected: true }),
  },
] satisfies Scene[];
