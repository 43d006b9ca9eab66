export function ReportTipScreen(): null {
  return null;
}
