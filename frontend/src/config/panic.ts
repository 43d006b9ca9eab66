export const PANIC_COUNTDOWN_MS = 3000;
