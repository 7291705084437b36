import type { Subscription } from '@health-trends/core/plan';
import * as z from 'zod';

export const subscriptionSchema = z.object({
  isPro: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.number().nullable(),
}) satisfies z.ZodType<Subscription>;

export interface Product {
  id: string;
  period: 'month' | 'year';
  /** Ready to show, in the store's currency. */
  price: string;
}

/** Every method rejects where the store cannot answer. That is never reported as "not Pro". */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Resolves to null where the user cancels. */
  purchase(productId: string): Promise<Subscription | null>;
  /** Fetches what the user's store account owns, such as on a new phone. */
  restore(): Promise<Subscription>;
  /** Asks nothing of the user. */
  getEntitlement(): Promise<Subscription>;
}
