export function ResourceArticleScreen(): null {
  return null;
}
