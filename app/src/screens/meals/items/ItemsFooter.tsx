import { canBeSaved, foodItemOf, type ItemForm } from '@health-trends/core/meals';
import type { FoodItem } from '@health-trends/core/model';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { LinkButton } from '@/components/Button';
import { FooterError } from '@/components/FooterError';
import { Text } from '@/components/Text';
import { undoRemoval, type ItemsStore } from './itemsStore';

/** Names the first food with an error, which may have scrolled out of view. */
function whatToMend(items: readonly ItemForm[]): string | undefined {
  if (items.length === 0) return 'Add a food first.';
  const food = items.find((item) => !canBeSaved(item));
  return food && `Check ${food.name.trim() || 'the new food'}.`;
}

/** Shows every error from now on. Null where there is one. */
export function submitItems(store: ItemsStore): FoodItem[] | null {
  const { items } = store.getState();
  const isValid = !whatToMend(items);
  if (!isValid) store.setState({ wasSubmitted: true });
  return isValid ? items.map(foodItemOf) : null;
}

interface ItemsFooterProps {
  store: ItemsStore;
  /** What else in the form keeps it from being saved. */
  toMend?: string;
  failure?: string;
}

/** What stands above Save: the way back from a removal, and why nothing was saved. */
export function ItemsFooter({ store, toMend, failure }: ItemsFooterProps) {
  const removed = useStore(store, (state) => state.removed.at(-1)?.item);
  const mend = useStore(store, (state) => state.wasSubmitted && whatToMend(state.items)) || toMend;
  const problem = mend ? `Not saved yet. ${mend}` : failure;
  return (
    <>
      {removed && (
        <View className="-mb-1 -mt-3 flex-row items-center gap-3 px-2">
          <Text variant="secondary" role="alert" maxFontSizeMultiplier={1.3} className="flex-1">
            {`Removed ${removed.name || 'the new food'}`}
          </Text>
          <LinkButton label="Undo" spokenLabel="Undo the removal" onPress={() => undoRemoval(store)} />
        </View>
      )}
      {problem && <FooterError message={problem} />}
    </>
  );
}
