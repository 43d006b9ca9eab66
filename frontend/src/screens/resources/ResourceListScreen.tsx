export function ResourceListScreen(): null {
  return null;
}
