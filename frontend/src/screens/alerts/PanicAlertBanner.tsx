export function PanicAlertBanner(): null {
  return null;
}
