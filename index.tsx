import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createNativeServices, defineBackgroundTask } from '@/native';
import { createAppContainer } from '@/state';

// One container per JavaScript runtime: the background task can run inside the live app.
const container = createAppContainer(createNativeServices());

defineBackgroundTask(() => container.runBackgroundSync());

function Root() {
  return <App container={container} />;
}

registerRootComponent(Root);
