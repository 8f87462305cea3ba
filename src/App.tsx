import '../global.css';

import { ExpoRoot } from 'expo-router';
import { useEffect } from 'react';

import { ContainerContext, type AppContainer } from '@/state';

export function App({ container }: { container: AppContainer }) {
  useEffect(() => {
    void container.start();
  }, [container]);

  return (
    <ContainerContext value={container}>
      <ExpoRoot context={require.context('../app')} />
    </ContainerContext>
  );
}
