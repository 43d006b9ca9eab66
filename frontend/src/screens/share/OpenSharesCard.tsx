export function OpenSharesCard(): null {
  return null;
}
