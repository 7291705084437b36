import { createContext, use, type ReactNode } from 'react';
import { useCSSVariable } from 'uniwind';
import { COLOR_NAMES, type ColorName } from './colorNames';

const VARIABLES = COLOR_NAMES.map((name) => `--color-${name}`);
const Palette = createContext<readonly unknown[]>([]);

/** Resolves the theme's colours once for the whole app, since each look-up is slow. */
export function PaletteProvider({ children }: { children: ReactNode }) {
  return <Palette value={useCSSVariable(VARIABLES)}>{children}</Palette>;
}

/** A theme colour for what takes no class name: icons and SVG. */
export const useColor = (name: ColorName): string => String(use(Palette)[COLOR_NAMES.indexOf(name)]);
