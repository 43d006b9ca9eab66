export function ActiveAlertBanners(): null {
  return null;
}
