import { useTextScale } from '@/theme/textScale';

/** Whether the user's text is so large that a row's parts need the whole width each. */
export const useIsTextLarge = (): boolean => useTextScale() > 1.3;
