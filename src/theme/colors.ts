export type Tone = 'primary' | 'safe' | 'suspicious' | 'malicious' | 'neutral';

export interface ToneColors {
  /** Text and icons, on `tint`, a card or the background. */
  text: string;
  tint: string;
  /** A filled surface under `onSolid` text. */
  solid: string;
}

export interface Colors {
  background: string;
  card: string;
  /** Text fields and other recessed surfaces. */
  field: string;
  border: string;
  text: string;
  secondaryText: string;
  header: string;
  onSolid: string;
  /** Buttons and fields on a solid header. */
  solidOverlay: string;
  /** The unfilled part of the gauge. */
  solidTrack: string;
  /** An inactive toggle or an unselected radio button. */
  inactiveControl: string;
  toast: string;
  toastAction: string;
  scrim: string;
  shadow: string;
  tones: Record<Tone, ToneColors>;
}

export const LIGHT_COLORS: Colors = {
  background: '#F6F7FB',
  card: '#FFFFFF',
  field: '#F1F5F9',
  border: '#E2E8F0',
  text: '#0F172A',
  secondaryText: '#566378',
  header: '#3E51FB',
  onSolid: '#FFFFFF',
  solidOverlay: 'rgba(255, 255, 255, 0.1)',
  solidTrack: 'rgba(255, 255, 255, 0.26)',
  inactiveControl: '#8492A8',
  toast: '#1E293B',
  toastAction: '#B9C2FF',
  scrim: 'rgba(15, 23, 42, 0.55)',
  shadow: 'rgba(15, 23, 42, 0.12)',
  tones: {
    primary: { text: '#3E51FB', tint: '#ECEEFF', solid: '#3E51FB' },
    safe: { text: '#047857', tint: '#DEF7EC', solid: '#047857' },
    suspicious: { text: '#A84B08', tint: '#FEF3C7', solid: '#A84B08' },
    malicious: { text: '#C81E1E', tint: '#FDE8E8', solid: '#C81E1E' },
    neutral: { text: '#566378', tint: '#EDF1F6', solid: '#475569' },
  },
};

export const DARK_COLORS: Colors = {
  background: '#0F172A',
  card: '#1E293B',
  field: '#131C30',
  border: '#334155',
  text: '#F1F5F9',
  secondaryText: '#A3B0C2',
  header: '#232C8F',
  onSolid: '#FFFFFF',
  solidOverlay: 'rgba(255, 255, 255, 0.14)',
  solidTrack: 'rgba(255, 255, 255, 0.26)',
  inactiveControl: '#6B7A91',
  toast: '#3A4961',
  toastAction: '#C7CEFF',
  scrim: 'rgba(2, 6, 23, 0.72)',
  shadow: 'rgba(2, 6, 23, 0.45)',
  tones: {
    primary: { text: '#A5B0FF', tint: '#252E63', solid: '#3E51FB' },
    safe: { text: '#34D399', tint: '#0B3B30', solid: '#065F46' },
    suspicious: { text: '#FBBF24', tint: '#43300B', solid: '#92400E' },
    malicious: { text: '#FCA5A5', tint: '#4A1D24', solid: '#A81B1B' },
    neutral: { text: '#B4C0D0', tint: '#2B394F', solid: '#334155' },
  },
};
