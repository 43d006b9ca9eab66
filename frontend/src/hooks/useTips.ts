export function useTipAttentionCount(): number {
  return 0;
}
