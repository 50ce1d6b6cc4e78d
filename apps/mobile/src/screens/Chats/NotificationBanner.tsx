/** On Home, while notification permission is denied. */
export function NotificationBanner(): null {
  return null;
}
