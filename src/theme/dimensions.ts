export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { tile: 12, card: 16, hero: 20, header: 28, sheet: 32, pill: 999 };

export const sizes = { touchTarget: 44, button: 54, tabBar: 64 };
