import type { Locator } from 'playwright-core';

import type { PreviewSession } from './previewSession';

const GESTURE_STEP_COUNT = 12;
const GESTURE_PAUSE_MS = 250;
const SWIPE_DISTANCE = 170;

/** From Search, saves each query under its name, and then opens Saved. */
export async function saveSearches(
  preview: PreviewSession,
  queriesByName: Record<string, string>,
): Promise<void> {
  const nameField = preview.page.getByLabel('Name', { exact: true });
  for (const [name, query] of Object.entries(queriesByName)) {
    await preview.typeQuery(query);
    await preview.pressButton('Save search');
    await nameField.fill(name);
    await nameField.press('Enter');
    await nameField.waitFor({ state: 'detached' });
  }
  await preview.openTab('Saved');
}

/** Presses the center of `target` and moves the pointer. It is still down afterwards. */
async function dragPointer(target: Locator, offset: { x: number; y: number }): Promise<void> {
  const page = target.page();
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} has no bounding box`);
  await page.mouse.down();
  await page.waitForTimeout(GESTURE_PAUSE_MS);
  await page.mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y, {
    steps: GESTURE_STEP_COUNT,
  });
  await page.waitForTimeout(GESTURE_PAUSE_MS);
}

export async function swipeSavedSearch({ page }: PreviewSession, name: string): Promise<void> {
  await dragPointer(page.getByRole('button', { name, exact: true }), { x: -SWIPE_DISTANCE, y: 0 });
  await page.mouse.up();
}

/** Drags the item's handle by `offsetY` without dropping it. */
export async function dragSavedSearch({ page }: PreviewSession, name: string, offsetY: number) {
  const handle = page.getByTestId(`drag-handle-${name}`);
  // The grid ignores a touch until it has measured its items and positioned them absolutely.
  await page
    .getByTestId('saved-search-list')
    .locator('[style*="position: absolute"]', { has: handle })
    .waitFor();
  await dragPointer(handle, { x: 0, y: offsetY });
}

/** Presses a swipe action of the item at `position`. */
export async function pressSwipeAction(
  { page }: PreviewSession,
  label: 'Rename' | 'Delete',
  position: number,
): Promise<void> {
  await page.getByText(label, { exact: true }).nth(position).click();
}
