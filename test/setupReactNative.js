// Third-party modules that need native views or measurements, which Jest's renderer lacks.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `filespot://${path}`,
  addEventListener: () => ({ remove() {} }),
}));

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle, useState } = require('react');

  /** The library's own mock shows the content whether or not the modal is presented. */
  function BottomSheetModal({ ref, children, onDismiss }) {
    const [isPresented, setIsPresented] = useState(false);
    useImperativeHandle(ref, () => ({
      present: () => setIsPresented(true),
      dismiss() {
        setIsPresented(false);
        onDismiss();
      },
    }));
    return isPresented ? children : null;
  }

  return { ...require('@gorhom/bottom-sheet/mock'), BottomSheetModal };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 56 }),
  };
});

// Metro bundles this source. In the CommonJS build, Babel does not turn the callbacks into worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// Auto-scroll subscribes to the scroll view by its native tag, which Jest's renderer does not assign.
const SCROLL_VIEW_TAG = 1;
require('react-native').ScrollView.prototype.getScrollableNode.mockReturnValue(SCROLL_VIEW_TAG);

// Long enough for a slow machine: no test measures speed.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });

const consoleMessages = [];
for (const method of ['warn', 'error']) {
  jest.spyOn(console, method).mockImplementation((...parts) => {
    consoleMessages.push(require('node:util').format(...parts));
  });
}

// A warning fails the test that caused it.
afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));

// The whole app runs on real timers, so React updates outside `act` are expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
