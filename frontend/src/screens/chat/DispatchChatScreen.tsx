export function DispatchChatScreen(): null {
  return null;
}
