import { cn } from 'heroui-native/utils';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { Product } from '@/stores/paywall.store';
import { priceOf } from '../wording';

const NAMES: Record<Product['period'], string> = { month: 'Monthly', year: 'Yearly' };

interface ProductChoiceProps {
  products: Product[];
  selected: Product;
  onSelect: (product: Product) => void;
}

export function ProductChoice({ products, selected, onSelect }: ProductChoiceProps) {
  return (
    <View role="radiogroup" aria-label="Subscription" className="flex-row flex-wrap gap-3">
      {products.map((product) => {
        const isSelected = product.id === selected.id;
        const price = priceOf(product);
        return (
          <Tappable
            key={product.id}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${NAMES[product.period]}, ${price}`}
            onPress={() => onSelect(product)}
            className={cn(
              'grow flex-row items-center gap-2.5 rounded-3xl border-2 bg-surface px-3.5 py-3',
              isSelected ? 'border-accent' : 'border-border',
            )}
          >
            <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent-ink' : 'muted'} />
            <View className="shrink">
              <Text variant="strong">{NAMES[product.period]}</Text>
              <Text variant="secondary">{price}</Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
