export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { input: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 50, floatingButton: 56 } as const;
