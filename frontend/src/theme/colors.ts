export type Tone = 'primary' | 'danger' | 'success' | 'warning' | 'neutral';

export interface ToneColors {
  /** Text and icons on the page, on a card or on `tint`. */
  foreground: string;
  /** Pale background for `foreground`. */
  tint: string;
  /** Solid background for `onFill`; the same in both schemes. */
  fill: string;
}

export interface MapColors {
  ground: string;
  lawn: string;
  road: string;
  roadOutline: string;
  building: string;
  buildingOutline: string;
  carPark: string;
  water: string;
  label: string;
}

export interface ThemeColors {
  page: string;
  card: string;
  border: string;
  /** Outline of chips and placeholders. */
  borderStrong: string;
  /** Outline of inputs and track of switches, which need a contrast ratio of 3. */
  control: string;
  text: string;
  textSecondary: string;
  /** Text and icons on a tone's `fill` or on an emergency colour. */
  onFill: string;
  onFillSecondary: string;
  /** Translucent background of pills and icon circles on an emergency colour. */
  onFillTint: string;
  backdrop: string;
  tones: Record<Tone, ToneColors>;
  map: MapColors;
}

export type EmergencyStage = 'countdown' | 'live' | 'queued' | 'allClear' | 'expired';

/** Full-screen backgrounds; the same in both schemes. */
export const emergencyColors: Record<EmergencyStage, string> = {
  countdown: '#1E0B3B',
  live: '#A51230',
  queued: '#92400E',
  allClear: '#065F46',
  expired: '#374151',
};

const fills: Record<Tone, string> = {
  primary: '#2D5AF0',
  danger: '#C41E3A',
  success: '#047857',
  warning: '#92400E',
  neutral: '#4B5563',
};

const onFillColors = {
  onFill: '#FFFFFF',
  onFillSecondary: '#EDE7EE',
  onFillTint: '#FFFFFF24',
};

export const lightColors: ThemeColors = {
  ...onFillColors,
  page: '#F9FAFB',
  card: '#FFFFFF',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  control: '#848C9A',
  text: '#111827',
  textSecondary: '#4B5563',
  backdrop: '#11182799',
  tones: {
    primary: { foreground: fills.primary, tint: '#EAEFFE', fill: fills.primary },
    danger: { foreground: fills.danger, tint: '#FBE9EC', fill: fills.danger },
    success: { foreground: fills.success, tint: '#DFF7EC', fill: fills.success },
    warning: { foreground: fills.warning, tint: '#FEF3C7', fill: fills.warning },
    neutral: { foreground: fills.neutral, tint: '#F1F2F5', fill: fills.neutral },
  },
  map: {
    ground: '#EFF2EE',
    lawn: '#D8EEDC',
    road: '#FFFFFF',
    roadOutline: '#E0E4E3',
    building: '#DCE1EB',
    buildingOutline: '#C0C8D8',
    carPark: '#E6E8EC',
    water: '#CDE3F7',
    label: '#4B5563',
  },
};

export const darkColors: ThemeColors = {
  ...onFillColors,
  page: '#0B1120',
  card: '#172033',
  border: '#273349',
  borderStrong: '#3A4863',
  control: '#6B7891',
  text: '#F3F4F6',
  textSecondary: '#A9B2C3',
  backdrop: '#000000B3',
  tones: {
    primary: { foreground: '#93ACFF', tint: '#22315C', fill: fills.primary },
    danger: { foreground: '#F0647C', tint: '#3A1220', fill: fills.danger },
    success: { foreground: '#34D399', tint: '#0F2E26', fill: fills.success },
    warning: { foreground: '#FBBF24', tint: '#3A2A0C', fill: fills.warning },
    neutral: { foreground: '#A9B2C3', tint: '#222C42', fill: fills.neutral },
  },
  map: {
    ground: '#111927',
    lawn: '#132B26',
    road: '#2B364C',
    roadOutline: '#1B2436',
    building: '#202B42',
    buildingOutline: '#3A4863',
    carPark: '#1A2233',
    water: '#132C4A',
    label: '#B8C0CF',
  },
};
