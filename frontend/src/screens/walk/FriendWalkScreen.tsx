export function FriendWalkScreen(): null {
  return null;
}
