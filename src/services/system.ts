export interface Capabilities {
  hasAllFilesAccess: boolean;
  /** False where the user adds drives by hand. */
  detectsExternalVolumes: boolean;
  hasStartOnBoot: boolean;
  hasOngoingNotification: boolean;
  hasDragSource: boolean;
  maxSharedFileCount: number;
}

export interface Clock {
  /** Milliseconds since the epoch. */
  getTime(): number;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (isInForeground: boolean) => void): () => void;
}

export interface OngoingNotification {
  requestPermission(): Promise<boolean>;
  /** Opens the app's system settings, since Android does not ask again after a refusal. */
  openSettings(): Promise<void>;
  /** Posts or removes the notification, and records the choice for the next boot. */
  setVisible(isVisible: boolean): Promise<void>;
  /** Calls `listener` on each tap, the one that launched the app included. */
  subscribeToTap(listener: () => void): () => void;
}

export interface BackgroundSync {
  /** Asks the system to run the background task periodically. */
  schedulePeriodicSync(): Promise<void>;
  /** Records whether the background task also runs once after each boot. */
  setStartOnBoot(isEnabled: boolean): Promise<void>;
}

export interface Haptics {
  playFeedback(event: 'longPress' | 'selection' | 'success' | 'failure'): void;
}
