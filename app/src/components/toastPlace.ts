import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

/** A toast lies over the title, which is the one part of a screen that is neither content nor control. */
export const TOAST_PLACES = {
  tab: { top: 10, classes: 'ml-3 mr-17' },
  page: { top: 10, classes: 'ml-17 mr-3' },
  sheet: { top: 22, classes: 'ml-3 mr-17' },
  untitled: { top: 10, classes: 'mx-3' },
} as const;

type ToastPlace = keyof typeof TOAST_PLACES;

export const useToastPlace = create<ToastPlace>(() => 'untitled');

/** For a layout, to say where its title is while its screen is in front. */
export function usePlaceToasts(place: ToastPlace): void {
  useFocusEffect(useCallback(() => useToastPlace.setState(place, true), [place]));
  useEffect(() => {
    // A toast from the screen before would hide the name of the one that has just opened.
    if (place === 'page' || place === 'sheet') Toast.hide();
  }, [place]);
}
