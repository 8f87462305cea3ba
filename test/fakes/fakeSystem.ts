import type { AppLifecycle, BackgroundSync, Haptics, OngoingNotification } from '@/services';

import { ListenerSet } from './listenerSet';

export class FakeAppLifecycle extends ListenerSet<boolean> implements AppLifecycle {
  private isForeground = true;

  isInForeground(): boolean {
    return this.isForeground;
  }

  setForeground(isInForeground: boolean): void {
    if (this.isForeground === isInForeground) return;
    this.isForeground = isInForeground;
    this.emitEvent(isInForeground);
  }

  leaveAndReturn(): void {
    this.setForeground(false);
    this.setForeground(true);
  }
}

export class FakeOngoingNotification implements OngoingNotification {
  /** The user's answer to the permission prompt. */
  isAllowed = true;
  isVisible = false;
  settingsOpenCount = 0;
  private readonly tapEvents = new ListenerSet();
  private hasLaunchTap = false;

  async requestPermission(): Promise<boolean> {
    return this.isAllowed;
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount++;
  }

  async setVisible(isVisible: boolean): Promise<void> {
    this.isVisible = isVisible;
  }

  subscribeToTap(listener: () => void): () => void {
    if (this.hasLaunchTap) listener();
    this.hasLaunchTap = false;
    return this.tapEvents.subscribe(listener);
  }

  /** With no subscriber yet, this is the tap that launches the app. */
  tapNotification(): void {
    this.hasLaunchTap = this.tapEvents.listenerCount === 0;
    this.tapEvents.emitEvent();
  }
}

export class FakeBackgroundSync implements BackgroundSync {
  isScheduled = false;
  startsOnBoot = false;

  async schedulePeriodicSync(): Promise<void> {
    this.isScheduled = true;
  }

  async setStartOnBoot(isEnabled: boolean): Promise<void> {
    this.startsOnBoot = isEnabled;
  }
}

type HapticEvent = Parameters<Haptics['playFeedback']>[0];

export class FakeHaptics implements Haptics {
  readonly events: HapticEvent[] = [];

  playFeedback(event: HapticEvent): void {
    this.events.push(event);
  }
}
