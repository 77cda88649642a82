const LARGE_PHONE = { width: 390, height: 844, topInset: 54, bottomInset: 34 };
const SMALL_PHONE = { width: 320, height: 568, topInset: 20, bottomInset: 0 };

export interface Variant {
  name: string;
  phone: typeof LARGE_PHONE;
  colorScheme: 'light' | 'dark';
  fontScale?: number;
  /** Extends the viewport by the scroll overflow. Applies only to states with isScrolled. */
  isFullHeight?: boolean;
}

const VARIANTS: Variant[] = [
  { name: 'dark.390', phone: LARGE_PHONE, colorScheme: 'dark' },
  { name: 'light.390', phone: LARGE_PHONE, colorScheme: 'light' },
  { name: 'light.320', phone: SMALL_PHONE, colorScheme: 'light' },
  { name: 'dark.320', phone: SMALL_PHONE, colorScheme: 'dark' },
  { name: 'large-text', phone: LARGE_PHONE, colorScheme: 'dark', fontScale: 2 },
  { name: 'light.full', phone: LARGE_PHONE, colorScheme: 'light', isFullHeight: true },
  { name: 'dark.full', phone: LARGE_PHONE, colorScheme: 'dark', isFullHeight: true },
];

function findVariant(name: string) {
  const variant = VARIANTS.find((candidate) => candidate.name === name);
  if (variant) return variant;
  const validNames = VARIANTS.map((candidate) => candidate.name).join(', ');
  throw new Error(`SCREENSHOT_VARIANTS contains "${name}"; expected any of ${validNames}`);
}

const SCREENSHOT_VARIANTS = process.env.SCREENSHOT_VARIANTS;

export const SELECTED_VARIANTS = SCREENSHOT_VARIANTS
  ? SCREENSHOT_VARIANTS.split(',').map(findVariant)
  : VARIANTS;
