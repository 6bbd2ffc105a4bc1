import type { Page } from '@playwright/test';

import type { FakeNotificationsState } from '../../dev/fakes/notifications';

/** Applies `settings` while the app is in the background, as the system settings do. */
export async function changeNotificationSettings(
  page: Page,
  settings: Partial<FakeNotificationsState>,
): Promise<void> {
  await page.evaluate(change => {
    const { lifecycle, notifications } = window.fakes;
    lifecycle.state.setState({ isActive: false });
    notifications.state.setState(change);
    lifecycle.state.setState({ isActive: true });
  }, settings);
}
