import type { Tone } from '../../theme';
import type { MapPoint, MapPointCategory } from '../../types/generated';
import type { IconName } from '../common';

export type CategoryFilter = MapPointCategory | 'all';

interface CategoryAppearance {
  label: string;
  filterLabel: string;
  icon: IconName;
  tone: Tone;
}

/** In order of priority: where markers overlap, the earliest category is drawn. */
export const POINT_CATEGORIES: Record<MapPointCategory, CategoryAppearance> = {
  aed: { label: 'Defibrillator', filterLabel: 'AEDs', icon: 'monitor-heart', tone: 'danger' },
  firstAid: {
    label: 'First aid',
    filterLabel: 'First aid',
    icon: 'medical-services',
    tone: 'warning',
  },
  assembly: { label: 'Assembly point', filterLabel: 'Assembly', icon: 'groups', tone: 'success' },
  gate: { label: 'Gate', filterLabel: 'Gates', icon: 'sensor-door', tone: 'neutral' },
  emergencyPhone: {
    label: 'Emergency phone',
    filterLabel: 'Emergency phones',
    icon: 'phone-in-talk',
    tone: 'primary',
  },
  parking: { label: 'Car park', filterLabel: 'Parking', icon: 'local-parking', tone: 'neutral' },
  building: { label: 'Building', filterLabel: 'Buildings', icon: 'apartment', tone: 'neutral' },
  other: { label: 'Place', filterLabel: 'Other', icon: 'place', tone: 'neutral' },
};

export const CATEGORY_ORDER = Object.keys(POINT_CATEGORIES) as MapPointCategory[];

/** Returns the floor and description of `point`, or its category when it has neither. */
export function formatPointDetail(point: MapPoint): string {
  const detail = [point.floor, point.description].filter(Boolean).join(' · ');
  return detail || POINT_CATEGORIES[point.category].label;
}
