import { readChoices, storeChoice, type ChoiceLists } from '@/services/choices.service';
import { createStore } from './createStore';
import { context } from './runtime';

/** What the user has taken out of Health's days: workouts by their ID, and food apps by their name. */
export const useChoices = createStore<ChoiceLists>({ leftOutWorkouts: [], mutedFoodApps: [] });

export async function loadChoices(): Promise<void> {
  useChoices.setState(await readChoices(context()));
}

/** Rejects where it could not be stored, and then changes nothing. */
async function choose(list: keyof ChoiceLists, key: string, isListed: boolean): Promise<void> {
  await storeChoice(context(), list, key, isListed);
  useChoices.setState((choices) => {
    const others = choices[list].filter((other) => other !== key);
    return { [list]: isListed ? [...others, key] : others };
  });
}

export const setWorkoutLeftOut = (id: string, isLeftOut: boolean): Promise<void> =>
  choose('leftOutWorkouts', id, isLeftOut);

export const setFoodAppMuted = (app: string, isMuted: boolean): Promise<void> =>
  choose('mutedFoodApps', app, isMuted);
