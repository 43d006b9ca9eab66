export function TipListScreen(): null {
  return null;
}
