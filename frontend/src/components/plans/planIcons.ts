import type { IconName } from '../common';

const ICONS_BY_TITLE: [RegExp, IconName][] = [
  [/\bfires?\b/i, 'local-fire-department'],
  [/lockdown|intruder|attack/i, 'lock'],
  [/medical|first aid|injur/i, 'medical-services'],
  [/weather|storm|flood/i, 'thunderstorm'],
  [/chemical|spill/i, 'science'],
  [/evacuat/i, 'directions-run'],
];

/** A plan has no category, so the icon that makes it quick to find comes from its title. */
export function getPlanIcon(title: string): IconName {
  return ICONS_BY_TITLE.find(([pattern]) => pattern.test(title))?.[1] ?? 'menu-book';
}
