import { selectChoices, setChoice, type ChoiceLists } from '@/data/choices.repo';
import type { Context } from './context';

export type { ChoiceLists };

export const readChoices = ({ db }: Context): Promise<ChoiceLists> => db.read(selectChoices);

export const storeChoice = ({ db }: Context, list: keyof ChoiceLists, key: string, isListed: boolean) =>
  db.write((sql) => setChoice(sql, list, key, isListed));
