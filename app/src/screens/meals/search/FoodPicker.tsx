import { MAX_LINE_LENGTH } from '@health-trends/core/foods';
import { blankItem, gramsOf, totalsOf, type TypedLine } from '@health-trends/core/meals';
import { MAX_NAME_LENGTH, type Units } from '@health-trends/core/model';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookMarked from 'lucide-react-native/icons/book-marked';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useDeferredValue, useMemo, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { ListRow, ListSection } from '@/components/List';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatKcal, quoted } from '@/format/meals';
import { countOf } from '@/format/numbers';
import { Page } from '@/layouts/Page.layout';
import { Sheet } from '@/layouts/Sheet.layout';
import { useRootNavigation } from '@/routes';
import { useLoadedMeals } from '@/stores/meals.store';
import { useOwnFoods, type UsersCatalogue } from '@/stores/ownFoods.store';
import { RecentMeals } from '../components/RecentMeals';
import type { Picked, Search } from '../items/itemsStore';
import { FoodRow } from './FoodRow';
import { firstOffers, offerOf, searchOffers, typedOffers, type Offers, type Sources } from './offers';

const TITLES = { meal: 'Add a meal', food: 'Add food', ingredient: 'Add ingredients' };

/** For a whole meal, earlier meals are on offer too. */
export type SearchPurpose = keyof typeof TITLES;

interface FoodPickerProps {
  foods: UsersCatalogue;
  units: Units;
  search: Search;
  purpose: SearchPurpose;
  onPick: (picked: Picked) => void;
  onClose: () => void;
}

function offersFor(sources: Sources, query: string, { replacing }: Search): Offers {
  if (replacing) return query ? searchOffers(sources, query, gramsOf(replacing)) : { sections: [] };
  return query ? typedOffers(sources, query) : firstOffers(sources);
}

const addLabel = ({ items }: TypedLine) =>
  `Add ${countOf(items.length, 'food')} · ${formatKcal(totalsOf(items).kcal)}`;

export function FoodPicker({ foods, units, search, purpose, onPick, onClose }: FoodPickerProps) {
  const navigation = useRootNavigation();
  const [text, setText] = useState(search.text ?? '');
  const query = useDeferredValue(text).trim();
  const hasMeals = useLoadedMeals().length > 0;
  const { ownFoods, eaten } = useOwnFoods();
  const { catalogue } = foods;
  const { replacing } = search;
  const sources = useMemo(() => ({ catalogue, ownFoods, eaten }), [catalogue, ownFoods, eaten]);
  const { line, sections } = useMemo(() => offersFor(sources, query, search), [sources, query, search]);
  const name = line ? '' : query.slice(0, MAX_NAME_LENGTH);

  /** From the text as it stands, which the list may not have caught up with. */
  function takeLine() {
    const typed = offersFor(sources, text.trim(), search).line;
    if (typed?.items.length) onPick(typed);
  }

  const otherWays = (
    <ListSection>
      <ListRow
        icon={PencilLine}
        title="Enter by hand"
        description="Type the figures of what you ate"
        onPress={() => onPick({ items: [blankItem(name)], isByHand: true })}
      />
      {purpose !== 'ingredient' &&
        (query ? (
          <ListRow
            icon={ScanText}
            title="New food from its label"
            description="Per serving or per 100 g, kept in My foods"
            onPress={() => navigation.navigate('OwnFood', { kind: 'food', name })}
          />
        ) : (
          <ListRow
            icon={BookMarked}
            title="My foods"
            description="Labels, recipes and favourites"
            onPress={() => navigation.navigate('MyFoods')}
          />
        ))}
    </ListSection>
  );

  return (
    <Sheet
      title={replacing ? 'Change food' : TITLES[purpose]}
      onClose={onClose}
      footer={!!line?.items.length && <Button label={addLabel(line)} onPress={takeLine} />}
      hasOwnScroll
    >
      <Card className="mx-4 gap-1.5 p-3">
        <Field
          label="Search foods"
          placeholder={replacing ? `Instead of ${replacing.name}` : 'Such as: 2 eggs and toast'}
          value={text}
          onChangeText={setText}
          onSubmitEditing={takeLine}
          maxLength={MAX_LINE_LENGTH}
          autoFocus={purpose !== 'meal' || !hasMeals}
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="done"
        />
        {!replacing && !query && (
          <Text variant="caption">Name one food, or type or dictate the whole meal.</Text>
        )}
      </Card>
      <Page hasFields>
        {foods.hasFailed && (
          <Notice
            tone="danger"
            title="The food tables could not be opened"
            message="You can still enter a food by hand."
            action={{ label: 'Try again', onPress: foods.retry }}
          />
        )}
        {!query && otherWays}
        {purpose === 'meal' && !query && <RecentMeals />}
        {!!line?.unplaced.length && (
          <Notice
            tone="warning"
            title={`Not understood: ${quoted(line.unplaced)}`}
            message="These words add nothing."
          />
        )}
        {!!line?.items.length && (
          <ListSection heading="Read as" footnote="You can change each food and amount next.">
            {line.items.map((item, index) => (
              <FoodRow key={index} offer={offerOf(item, catalogue)} units={units} />
            ))}
          </ListSection>
        )}
        {sections.map(({ heading, offers }) => (
          <ListSection key={heading} heading={heading}>
            {offers.map((offer, index) => (
              <FoodRow
                key={index}
                offer={offer}
                units={units}
                action={{ icon: replacing ? ArrowLeftRight : Plus, onPress: () => onPick(offer) }}
              />
            ))}
          </ListSection>
        ))}
        {!catalogue && !foods.hasFailed && query !== '' && (
          <ActivityIndicator aria-label="Opening the food tables" />
        )}
        {catalogue && query !== '' && !line && sections.length === 0 && (
          <Text variant="secondary" className="px-2">
            No food matches “{query}”. Try a simpler word, or enter it by hand.
          </Text>
        )}
        {query !== '' && otherWays}
      </Page>
    </Sheet>
  );
}
