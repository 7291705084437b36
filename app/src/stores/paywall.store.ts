import type { Action } from '@health-trends/core/plan';
import { purchase, restore } from '@/services/plan.service';
import { createStore } from './createStore';
import { permissionNow } from './plan.store';
import { context } from './runtime';

export type { Product } from '@/device/billing/billing.types';

export interface PaywallOpener {
  navigate(screen: 'Paywall', params: { reason: Action }): void;
}

/** What the user asked for when they met the lock. */
const useWish = createStore<{ wish: { action: Action; proceed: () => void } | null }>({ wish: null });

/**
 * Runs `proceed` now where the plan allows the action. A free user gets the Paywall instead, and
 * `proceed` runs once a purchase has closed it. A Pro user who is out of uses gets neither, nor
 * does anyone for a day that Pro would not open.
 */
export function whenAllowed(navigation: PaywallOpener, action: Action, proceed: () => void): void {
  const { isAllowed, refusal, tier } = permissionNow(action);
  if (isAllowed) return proceed();
  if (tier === 'pro' || refusal === 'outOfRange') return;
  useWish.setState({ wish: { action, proceed } });
  navigation.navigate('Paywall', { reason: action });
}

/** For when the Paywall closes: carries on with what the user asked for, if it is allowed now. */
export function settleWish(): void {
  const { wish } = useWish.getState();
  useWish.setState({ wish: null });
  if (wish && permissionNow(wish.action).isAllowed) wish.proceed();
}

export const fetchProducts = () => context().devices.billing.getProducts();

export const buyPro = (productId: string) => purchase(context(), productId);

export const restorePro = () => restore(context());
