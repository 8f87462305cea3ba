import type { Scene } from '../scene';

export default [
  { name: 'help-top', arrange: (preview) => preview.openTab('Help') },
  {
    name: 'help-paths',
    async arrange(preview) {
      await preview.openTab('Help');
      await preview.pressButton('Words');
      await preview.pressButton('Folders and paths');
    },
  },
  {
    name: 'help-guide',
    async arrange(preview) {
      await preview.openTab('Help');
      await preview.pressButton('Selecting several files');
      await preview.page.mouse.wheel(0, 2000);
    },
  },
] satisfies Scene[];
