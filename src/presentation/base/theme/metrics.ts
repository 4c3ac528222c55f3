export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { button: 14, card: 16, largeCard: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, input: 52, button: 56, maxContentWidth: 600 } as const;

export const opacities = { pressed: 0.65, disabled: 0.4 } as const;

export const TRANSITION_MS = 200;

/** Centers a column of readable width on a tablet. */
export const contentColumn = { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' } as const;
