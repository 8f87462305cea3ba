import type { ExcludedDirectory, Volume } from '@/model/volume';
import { useContainer } from '@/state';
import { showToast } from '@/ui';

/** The changes that can fail or be refused. Each reports its own outcome. */
export function useSettingsActions() {
  const { indexManager, settings, services } = useContainer();

  /** After a refusal, the system may never show its prompt again. */
  function openSystemSettings(): void {
    services.ongoingNotification.openSettings().catch(() => showFailure('open the settings'));
  }

  async function enableOngoingNotification(): Promise<void> {
    if (await services.ongoingNotification.requestPermission()) {
      settings.setState({ showOngoingNotification: true });
    } else {
      showToast({
        type: 'error',
        message: 'Allow notifications for Filespot first',
        action: { label: 'Open settings', onPress: openSystemSettings },
      });
    }
  }

  return {
    removeVolume({ id, displayName }: Volume): void {
      indexManager.removeVolume(id).then(
        () => showToast({ message: `Removed ${displayName} from the index` }),
        () => showFailure(`remove ${displayName}`),
      );
    },

    removeExclusion(directory: ExcludedDirectory, name: string): void {
      indexManager.removeExclusion(directory).then(
        () => showToast({ message: `${name} will be indexed again` }),
        () => showFailure(`include ${name}`),
      );
    },

    rebuildIndex(): void {
      showToast({ type: 'info', message: 'Rebuilding the index. You can keep searching.' });
      indexManager.rebuildIndex().catch(() => showFailure('rebuild the index'));
    },

    setOngoingNotification(isEnabled: boolean): void {
      if (isEnabled) enableOngoingNotification().catch(() => showFailure('turn on notifications'));
      else settings.setState({ showOngoingNotification: false });
    },
  };
}

function showFailure(attemptedAction: string): void {
  showToast({ type: 'error', message: `Couldn’t ${attemptedAction}. Try again.` });
}
