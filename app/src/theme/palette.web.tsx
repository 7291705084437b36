import type { ColorName } from './colorNames';

export { Fragment as PaletteProvider } from 'react';

/** A browser resolves the variable itself. */
export const useColor = (name: ColorName): string => `var(--color-${name})`;
