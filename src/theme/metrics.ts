export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { xs: 8, sm: 12, md: 14, lg: 18, xl: 20, xxl: 28, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  row: 52,
  tabBar: 49,
  icon: 22,
  /** Maximum width of lists and sheets in landscape and on tablets. */
  maxContentWidth: 560,
} as const;

export const shadows = {
  segment: '0 1px 3px rgba(0, 0, 0, 0.12)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.2)',
} as const;

export const motion = {
  panelSpring: { stiffness: 320, damping: 32, mass: 1, overshootClamping: true },
  /** Duration of the fade that replaces movement under Reduce Motion. */
  reducedFadeMs: 120,
  selectionMs: 150,
  /** Opacity of the `textPrimary` overlay on a pressed control. */
  pressedOverlayOpacity: 0.08,
} as const;
