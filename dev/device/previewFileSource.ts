import type { RootDirectory } from '@/model/fileLocation';
import type { Clock } from '@/services';
import { InMemoryFileSource } from '@test/fakes/inMemoryFileSource';

import type { DeviceStore } from './deviceState';

/** Records its grants in the device's state, so that they outlast a reload. */
export class PreviewFileSource extends InMemoryFileSource {
  constructor(
    clock: Clock,
    private readonly store: DeviceStore,
  ) {
    super({ clock });
    for (const { root, isRevoked } of Object.values(store.getState().grants)) {
      if (isRevoked) super.revokeAccess(root);
    }
  }

  override grantAccess(root: RootDirectory): void {
    super.grantAccess(root);
    this.recordGrant({ root, isRevoked: false });
  }

  override revokeAccess(root: RootDirectory): void {
    super.revokeAccess(root);
    this.recordGrant({ root, isRevoked: true });
  }

  private recordGrant(grant: { root: RootDirectory; isRevoked: boolean }): void {
    this.store.setState(({ grants }) => ({ grants: { ...grants, [grant.root.uri]: grant } }));
  }
}
