export function SiteMapScreen(): null {
  return null;
}
