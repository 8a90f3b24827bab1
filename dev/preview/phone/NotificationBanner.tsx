import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { BrowserNotificationCenter } from '../../fakes/browser/BrowserNotificationCenter';
import { AppIcon } from '../AppIcon';

const BANNER_DURATION_MS = 6_000;

interface NotificationBannerProps {
  notificationCenter: BrowserNotificationCenter;
}

export function NotificationBanner({ notificationCenter }: NotificationBannerProps) {
  const notification = useStore(notificationCenter.bannerStore);

  useEffect(() => {
    const timer = setTimeout(() => notificationCenter.dismissBanner(), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification, notificationCenter]);

  if (!notification) return null;
  return (
    <button
      key={notification.id}
      className="notification-banner"
      onClick={() => notificationCenter.pressNotification(notification)}
    >
      <AppIcon />
      <span>
        <strong>{notification.title}</strong>
        {notification.body}
      </span>
    </button>
  );
}
