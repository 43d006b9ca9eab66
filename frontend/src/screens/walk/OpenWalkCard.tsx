export function OpenWalkCard(): null {
  return null;
}
