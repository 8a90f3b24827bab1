export function PrivacyNoticeScreen() {
  return null;
}
