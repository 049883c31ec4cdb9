export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = { input: 14, button: 18, card: 22, tile: 24, sheet: 28, panel: 34, pill: 999 } as const;

export const sizes = { touchTarget: 48, control: 56, keypadKey: 68, column: 600 } as const;

export const breakpoints = { tabletWidth: 700, wideWidth: 900, shortHeight: 760 } as const;
