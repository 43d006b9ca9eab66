export function TipDetailScreen(): null {
  return null;
}
