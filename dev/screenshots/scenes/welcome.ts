import type { Scene } from '../scene';

export default [
  { name: 'welcome-android', rootPath: null },
  { name: 'welcome-ios', rootPath: null, platform: 'ios' },
  {
    name: 'welcome-whole-phone',
    rootPath: null,
    arrange: (preview) => preview.pressButton('Search the whole phone'),
  },
  {
    name: 'welcome-whole-phone-refused',
    rootPath: null,
    async arrange(preview) {
      await preview.pressButton('Search the whole phone');
      await preview.pressButton('Continue');
      await preview.pressButton('Don’t allow');
    },
  },
  {
    name: 'welcome-revisit',
    async arrange(preview) {
      await preview.openTab('Help');
      await preview.pressButton('Show the welcome again');
    },
  },
] satisfies Scene[];
