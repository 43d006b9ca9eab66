export function ShareLocationScreen(): null {
  return null;
}
