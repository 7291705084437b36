import type { Catalogue } from '@health-trends/core/foods';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ItemCard } from './ItemCard';
import type { ItemsStore } from './itemsStore';

export interface ItemListProps {
  store: ItemsStore;
  catalogue: Catalogue | null;
  /** Whether a food typed by hand can be kept in My foods from here. */
  canKeep: boolean;
}

/** In a long meal, a browser would otherwise lay out and paint the cards out of sight on each key. */
const FAR_DOWN = {
  index: 8,
  classes: 'web:[contain-intrinsic-size:auto_150px] web:[content-visibility:auto]',
};

const ItemSlot = memo(function ItemSlot({ index, ...list }: ItemListProps & { index: number }) {
  const item = useStore(list.store, (state) => state.items[index]);
  return (
    item && (
      <ItemCard item={item} className={index >= FAR_DOWN.index ? FAR_DOWN.classes : undefined} {...list} />
    )
  );
});

export const ItemList = memo(function ItemList({ addLabel, ...list }: ItemListProps & { addLabel: string }) {
  const { store } = list;
  const keys = useStore(
    store,
    useShallow((state) => state.items.map(({ key }) => key)),
  );
  const unplaced = useStore(store, (state) => state.unplaced);
  return (
    <>
      {unplaced.map((text) => (
        <Notice
          key={text}
          tone="warning"
          title={`Not added: “${text}”`}
          action={{ label: 'Find this food', onPress: () => store.setState({ search: { text } }) }}
          onDismiss={() => store.setState({ unplaced: unplaced.filter((other) => other !== text) })}
        />
      ))}
      {keys.length > 0 && (
        <View className="gap-4">
          {keys.map((key, index) => (
            <ItemSlot key={key} index={index} {...list} />
          ))}
        </View>
      )}
      <Button
        label={addLabel}
        icon={Plus}
        variant="tertiary"
        onPress={() => store.setState({ search: {} })}
      />
    </>
  );
});
