import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button, LinkButton } from '@/components/Button';
import { FooterError } from '@/components/FooterError';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { Sheet } from '@/layouts/Sheet.layout';
import type { ScreenProps } from '@/routes';
import { usePhoneDate } from '@/stores/clock.store';
import { settleWish, type Product } from '@/stores/paywall.store';
import { usePlan } from '@/stores/plan.store';
import { Comparison } from './components/Comparison';
import { ProductChoice } from './components/ProductChoice';
import { useCheckout } from './hooks/useCheckout';
import { describeReason, priceOf } from './wording';

export function PaywallSheet({ navigation, route }: ScreenProps<'Paywall'>) {
  const reason = route.params?.reason;
  const { tier, usage } = usePlan();
  const { title, detail } = describeReason(reason, { tier: 'free', usage, today: usePhoneDate() });
  const { products, loadProducts, running, problem, buy, restore } = useCheckout();
  const [chosen, setChosen] = useState<Product>();
  const offered = Array.isArray(products) ? products : [];
  const selected = chosen ?? offered[0];

  // However Pro arrives (a purchase, a restore or a check that succeeds at last), the sheet's job is done.
  useEffect(() => {
    if (tier !== 'pro') return;
    showToast('You have Pro.');
    navigation.goBack();
  }, [tier, navigation]);
  useEffect(() => settleWish, []);

  const footer = (
    <>
      {problem && <FooterError message={problem} />}
      <Button
        label="Subscribe"
        onPress={() => selected && buy(selected)}
        isDisabled={!selected || running !== null}
        isBusy={running === 'purchase'}
      />
      <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-center">
        {selected && `${priceOf(selected)}. `}Purchases are simulated. Nothing is charged.
      </Text>
    </>
  );

  return (
    <Sheet title="Get Pro" onClose={navigation.goBack} footer={footer}>
      <View className="-mt-2 gap-1 px-1">
        <Text variant="cardTitle">{title}</Text>
        <Text variant="secondary">{detail}</Text>
      </View>
      <Comparison reason={reason} />
      {selected && <ProductChoice products={offered} selected={selected} onSelect={setChosen} />}
      {products === 'loading' && <ActivityIndicator aria-label="Loading prices" />}
      {products !== 'loading' && !selected && (
        <Notice
          tone="warning"
          title="Prices could not be loaded"
          message="Check your connection."
          action={{ label: 'Try again', onPress: loadProducts }}
        />
      )}
      <View className="gap-2">
        <Button
          label="Restore purchases"
          variant="tertiary"
          onPress={restore}
          isDisabled={running !== null}
          isBusy={running === 'restore'}
        />
        <Text variant="caption" className="text-center">
          If Pro ends, all your meals and reports stay.
        </Text>
        <View className="flex-row flex-wrap justify-center gap-x-8">
          <LinkButton label="Privacy" onPress={() => navigation.navigate('Privacy')} />
          <LinkButton label="Terms" onPress={() => navigation.navigate('Terms')} />
        </View>
      </View>
    </Sheet>
  );
}
