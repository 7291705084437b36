import { ownItemsOf, totalsOf, type OwnFood } from '@health-trends/core/meals';
import type { Units } from '@health-trends/core/model';
import { FlashList } from '@shopify/flash-list';
import BookMarked from 'lucide-react-native/icons/book-marked';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import ScanText from 'lucide-react-native/icons/scan-text';
import Star from 'lucide-react-native/icons/star';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/List';
import { Notice } from '@/components/Notice';
import { OWN_KIND_NAMES, describeAmounts, formatKcal } from '@/format/meals';
import { Sheet } from '@/layouts/Sheet.layout';
import type { ScreenProps } from '@/routes';
import { loadOwnFoods, useOwnFoods } from '@/stores/ownFoods.store';
import { useSettings } from '@/stores/settings.store';
import { Tile } from './capture/SourceTiles';

const ICONS = { food: ScanText, recipe: CookingPot, meal: Star };
const PADDING = { padding: 16, paddingBottom: 40 };
// The list would otherwise scroll away from a food added above its first row.
const FROM_THE_TOP = { disabled: true };

function describe(own: OwnFood, units: Units): string {
  const items = ownItemsOf(own);
  return [OWN_KIND_NAMES[own.kind], ...describeAmounts(items, units), formatKcal(totalsOf(items).kcal)].join(
    ' · ',
  );
}

function NoFoods() {
  const reading = useOwnFoods((state) => state.reading);
  if (reading === 'waiting') return null;
  return reading === 'failed' ? (
    <Notice
      tone="danger"
      title="Your foods could not be read"
      message="Nothing has been deleted."
      action={{ label: 'Try again', onPress: () => void loadOwnFoods() }}
    />
  ) : (
    <EmptyState
      icon={BookMarked}
      title="Nothing here yet"
      message="Add a food from its label or a recipe, or add a meal to your favourites as you save it. They come first in search."
    />
  );
}

export function MyFoodsSheet({ navigation }: ScreenProps<'MyFoods'>) {
  const ownFoods = useOwnFoods((state) => state.ownFoods);
  const units = useSettings((settings) => settings.units);
  useEffect(() => void loadOwnFoods(), []);
  return (
    <Sheet title="My foods" onClose={navigation.goBack} hasOwnScroll>
      <FlashList
        data={ownFoods}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View className="flex-row flex-wrap gap-3 pb-4">
            <Tile
              icon={ScanText}
              label="New food"
              onPress={() => navigation.navigate('OwnFood', { kind: 'food' })}
            />
            <Tile
              icon={CookingPot}
              label="New recipe"
              onPress={() => navigation.navigate('OwnFood', { kind: 'recipe' })}
            />
          </View>
        }
        ListEmptyComponent={NoFoods}
        renderItem={({ item: own }) => (
          <View className="pb-2">
            <Card className="p-0">
              <ListRow
                icon={ICONS[own.kind]}
                title={own.name}
                description={describe(own, units)}
                onPress={() => navigation.navigate('OwnFood', { kind: own.kind, id: own.id })}
              />
            </Card>
          </View>
        )}
        maintainVisibleContentPosition={FROM_THE_TOP}
        contentContainerStyle={PADDING}
        showsVerticalScrollIndicator={false}
      />
    </Sheet>
  );
}
