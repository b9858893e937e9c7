export interface Variant {
  name: string;
  platform: 'ios' | 'android';
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale: number;
  /** True renders only the scenarios with `isMain`. */
  isMainOnly: boolean;
}

export const VARIANTS: Variant[] = (['ios', 'android'] as const).flatMap((platform) => {
  const base = { platform, colorScheme: 'light', viewport: { width: 390, height: 844 }, fontScale: 1 } as const;
  return [
    { ...base, name: `${platform}-light`, isMainOnly: false },
    { ...base, name: `${platform}-dark`, colorScheme: 'dark', isMainOnly: false },
    { ...base, name: `${platform}-small`, viewport: { width: 320, height: 568 }, isMainOnly: true },
    { ...base, name: `${platform}-tablet`, viewport: { width: 1024, height: 768 }, isMainOnly: true },
    { ...base, name: `${platform}-large-text`, fontScale: 2, isMainOnly: true },
  ];
});
