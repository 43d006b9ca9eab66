export function PlanDetailScreen(): null {
  return null;
}
