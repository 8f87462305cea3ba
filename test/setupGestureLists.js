// What swipeable and sortable lists need under Jest. Import it before the app.

// Metro bundles this source. In the CommonJS build, Babel does not turn the callbacks into worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// Auto-scroll subscribes to the scroll view by its native tag, which Jest's renderer does not assign.
const SCROLL_VIEW_TAG = 1;
require('react-native').ScrollView.prototype.getScrollableNode.mockReturnValue(SCROLL_VIEW_TAG);
