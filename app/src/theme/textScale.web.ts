/** A browser has no text-size setting of the iPhone's kind. Body text is 1rem unless a style enlarges it. */
export const useTextScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).getPropertyValue('--text-base'));
