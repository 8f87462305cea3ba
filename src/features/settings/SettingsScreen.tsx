import { ScreenFrame, ScreenTitle, ScrollingPage } from '@/ui';

import { ExclusionsSection } from './components/ExclusionsSection';
import { ExternalVolumesSection } from './components/ExternalVolumesSection';
import { IndexOptionsSection } from './components/IndexOptionsSection';
import { QuickAccessSection } from './components/QuickAccessSection';
import { RebuildSection } from './components/RebuildSection';
import { RootsSection } from './components/RootsSection';
import { SettingsFooter } from './components/SettingsFooter';

export function SettingsScreen() {
  return (
    <ScreenFrame>
      <ScreenTitle title="Settings" />
      <ScrollingPage>
        <RootsSection />
        <IndexOptionsSection />
        <ExclusionsSection />
        <ExternalVolumesSection />
        <QuickAccessSection />
        <RebuildSection />
        <SettingsFooter />
      </ScrollingPage>
    </ScreenFrame>
  );
}
