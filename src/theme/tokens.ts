import type {ReceiptColor} from '../../domain/organization';
import type {PaymentMode} from '../../domain/receipt';

export const colors = {
  primary: '#1600FF',
  primaryTint: '#EFF1FF',
  onPrimary: '#FFFFFF',
  onPrimaryTrack: 'rgba(255, 255, 255, 0.25)',
  chartBar: '#C7CBFF',
  text: '#111827',
  label: '#374151',
  secondaryText: '#6B7280',
  border: '#E5E7EB',
  chip: '#F3F4F6',
  field: '#F9FAFB',
  softCard: '#F9F9F5',
  background: '#FFFFFF',
  success: '#166534',
  successTint: '#DCFCE7',
  successButton: '#15803D',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  pendingAmount: '#B45309',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  receiptValue: '#1B2A8F',
  receiptSerial: '#C81E1E',
  gradientStart: '#EFF6FF',
  gradientEnd: '#FDF2F8',
  qrModule: '#000000',
  transparent: 'transparent',
} as const;

export interface ColorPair {
  foreground: string;
  background: string;
}

export const tones = {
  primary: {foreground: colors.primary, background: colors.primaryTint},
  success: {foreground: colors.success, background: colors.successTint},
  warning: {foreground: colors.warning, background: colors.warningTint},
  error: {foreground: colors.error, background: colors.errorTint},
  neutral: {foreground: colors.label, background: colors.chip},
  inverse: {foreground: colors.background, background: colors.text},
} satisfies Record<string, ColorPair>;
export type Tone = keyof typeof tones;

export const modeTones: Record<PaymentMode, Tone> = {cash: 'success', upi: 'primary', cheque: 'warning'};
export const modeBarColors: Record<PaymentMode, string> = {cash: '#16A34A', upi: colors.primary, cheque: '#F59E0B'};

export const receiptPalettes: Record<ReceiptColor, ColorPair> = {
  maroon: {foreground: '#8A1C1C', background: '#FFFAEE'},
  green: {foreground: '#14532D', background: '#F6FBF3'},
  saffron: {foreground: '#9A3412', background: '#FFF6E5'},
  rose: {foreground: '#831843', background: '#FFF5F8'},
};

export const avatarPalettes: readonly ColorPair[] = [
  {foreground: '#6B21A8', background: '#E9D5FF'},
  {foreground: '#92400E', background: '#FEF3C7'},
  {foreground: '#1E40AF', background: '#DBEAFE'},
  {foreground: '#9A3412', background: '#FED7AA'},
  {foreground: '#065F46', background: '#D1FAE5'},
  {foreground: '#831843', background: '#FCE7F3'},
];

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export const radii = {badge: 6, control: 12, hero: 20, sheet: 24, pill: 999} as const;
export const sizes = {touchTarget: 48, control: 52, header: 60, tabBar: 64} as const;

export const shadows = {
  card: '0 4px 16px rgba(17, 24, 39, 0.12)',
  tabBar: '0 -2px 12px rgba(17, 24, 39, 0.10)',
  raisedAction: '0 4px 12px rgba(22, 0, 255, 0.35)',
} as const;
