import { useWindowDimensions } from 'react-native';

/** A browser has no text-size setting of the iPhone's kind. Body text is 1rem unless the page's root enlarges it. */
export function useTextScale(): number {
  useWindowDimensions();
  return parseFloat(document.documentElement.style.getPropertyValue('--text-base') || '1');
}
