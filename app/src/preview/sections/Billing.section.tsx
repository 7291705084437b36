import { useState } from 'react';
import type { PurchaseOutcome } from '@/device/billing/localBilling';
import { useTier } from '@/stores/plan.store';
import { Action, Choice, Hint, Row, Section, Toggle } from '../controls';
import { devices } from '../devices';
import { foreground } from '../phone';

const OUTCOMES: { value: PurchaseOutcome; label: string }[] = [
  { value: 'success', label: 'Succeeds' },
  { value: 'cancelled', label: 'Is cancelled' },
  { value: 'failed', label: 'Fails' },
];

export function BillingSection() {
  const { billing } = devices;
  const [outcome, setOutcome] = useState<PurchaseOutcome>('success');
  const [isDown, setIsDown] = useState(false);

  function chooseOutcome(value: PurchaseOutcome) {
    billing.setPurchaseOutcome(value);
    setOutcome(value);
  }

  function setStoreDown(value: boolean) {
    billing.setReachable(!value);
    setIsDown(value);
    return foreground();
  }

  return (
    <Section title="Billing" status={useTier() === 'pro' ? 'Pro' : 'Free'}>
      <Choice label="A purchase" value={outcome} options={OUTCOMES} onChange={chooseOutcome} />
      <Toggle label="The store is down" isOn={isDown} onChange={setStoreDown} />
      <Row>
        <Action label="Expire Pro" onPress={() => billing.expire().then(foreground)} />
        <Action label="Buy on another phone" onPress={() => billing.purchaseElsewhere('pro.yearly')} />
      </Row>
      <Hint>Buy Pro on the app’s Paywall. Its Restore button finds a purchase from another phone.</Hint>
    </Section>
  );
}
