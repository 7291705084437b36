import { itemOf, searchFoods } from '@health-trends/core/foods';
import { recentFoods, totalsOf, type ItemForm } from '@health-trends/core/meals';
import { MAX_NAME_LENGTH, type FoodItem, type Units } from '@health-trends/core/model';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState } from 'react';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { ListRow, ListSection } from '@/components/List';
import { Text } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';
import { Sheet } from '@/layouts/Sheet.layout';
import { useLoadedMeals } from '@/stores/meals.store';
import { RecentMeals } from '../components/RecentMeals';
import { commonFoods } from './commonFoods';
import { FoodRow } from './FoodRow';

const MOST_RECENT = { browsing: 10, searching: 3 };

interface FoodPickerProps {
  units: Units;
  /** Its weight carries over to the food that takes its place. */
  replacing?: ItemForm;
  /** Nothing has been entered yet, so a whole earlier meal is on offer too. */
  isWholeMeal: boolean;
  onPick: (food: FoodItem, needsFigures: boolean) => void;
  onClose: () => void;
}

export function FoodPicker({ units, replacing, isWholeMeal, onPick, onClose }: FoodPickerProps) {
  const [text, setText] = useState('');
  const query = useDeferredValue(text).trim();
  const meals = useLoadedMeals();
  const eaten = useMemo(() => (replacing ? [] : recentFoods(meals)), [meals, replacing]);
  const isNewcomer = !replacing && eaten.length === 0;
  const found = useMemo(
    () => (query ? searchFoods(query) : isNewcomer ? commonFoods() : []),
    [query, isNewcomer],
  );
  const recent = eaten
    .filter(({ name }) => name.toLowerCase().includes(query.toLowerCase()))
    .slice(0, query ? MOST_RECENT.searching : MOST_RECENT.browsing);

  const row = (item: FoodItem, portion?: string) => (
    <FoodRow
      key={item.name}
      item={item}
      portion={portion}
      units={units}
      icon={replacing ? ArrowLeftRight : Plus}
      onPress={() => onPick(item, false)}
    />
  );

  const byHand = (
    <ListSection>
      <ListRow
        icon={PencilLine}
        title="Enter by hand"
        description="Type the figures from a label"
        onPress={() => onPick({ name: text.trim(), grams: 0, ...totalsOf([]) }, true)}
      />
    </ListSection>
  );

  return (
    <Sheet
      title={replacing ? 'Change food' : isWholeMeal ? 'Add a meal' : 'Add food'}
      onClose={onClose}
      hasOwnScroll
    >
      <Card className="mx-4 p-3">
        <Field
          label="Search foods"
          placeholder={replacing ? `Instead of ${replacing.name}` : 'Such as: porridge'}
          value={text}
          onChangeText={setText}
          maxLength={MAX_NAME_LENGTH}
          autoFocus={!isWholeMeal || meals.length === 0}
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
      </Card>
      <Page hasFields>
        {!query && byHand}
        {isWholeMeal && !query && <RecentMeals />}
        {recent.length > 0 && (
          <ListSection heading="Eaten lately">{recent.map((item) => row(item))}</ListSection>
        )}
        {found.length > 0 && (
          <ListSection heading={query ? 'Foods' : 'Common foods'}>
            {found.map((food) => {
              const [usual] = food.portions;
              return replacing?.grams
                ? row(itemOf(food, replacing.grams))
                : row(itemOf(food, usual.grams), usual.label);
            })}
          </ListSection>
        )}
        {query !== '' && found.length + recent.length === 0 && (
          <Text variant="secondary" className="px-2">
            No food matches “{query}”. Try a simpler word, or enter it by hand.
          </Text>
        )}
        {query !== '' && byHand}
      </Page>
    </Sheet>
  );
}
