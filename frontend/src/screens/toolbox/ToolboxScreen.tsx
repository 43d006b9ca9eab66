export function ToolboxScreen(): null {
  return null;
}
