import { HEALTH_TYPES, NUTRIENTS } from '@health-trends/core/model';
import * as z from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export const PHONE_KEY = 'preview';

const sourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['watch', 'phone', 'new']), first: z.string() }),
  z.object({
    kind: z.literal('export'),
    name: z.string(),
    first: z.string(),
    last: z.string(),
    skippedRecords: z.number(),
  }),
]);

/** Where the health store's samples came from. */
export type Source = z.infer<typeof sourceSchema>;

const phoneSchema = z.object({
  source: sourceSchema.nullable().catch(null),
  deniedReads: z.array(z.enum(HEALTH_TYPES)).catch([]),
  deniedWrites: z.array(z.enum(NUTRIENTS)).catch([]),
  isLocked: z.boolean().catch(false),
  isOnline: z.boolean().catch(true),
  /** Where a clock that was set by hand stood when the page closed. Null follows the real time. */
  setTime: z.number().nullable().catch(null),
  /** Null follows the browser's. */
  zone: z.string().nullable().catch(null),
});

export type PhoneState = z.infer<typeof phoneSchema>;

/** The simulated phone, which outlives a reload. */
export const usePhone = create<PhoneState>()(
  persist(() => phoneSchema.parse({}), {
    name: PHONE_KEY,
    merge: (stored, initial) => phoneSchema.catch(initial).parse(stored),
  }),
);

interface PanelState {
  /** Matters only in a window that is too narrow for the panel to stand beside the phone. */
  isOpen: boolean;
  loading: { label: string; share: number | null } | null;
  error: string | null;
}

export const usePanel = create<PanelState>(() => ({ isOpen: false, loading: null, error: null }));
