import type { UploadKind } from '@health-trends/core/model';
import { setConsent, useSettings } from './settings.store';

/** Resolves to whether this kind of upload may be sent, asking where the user has not yet agreed. */
export async function ensureConsent(
  kind: UploadKind,
  askUser: (kind: UploadKind) => Promise<boolean>,
): Promise<boolean> {
  if (useSettings.getState().consents[kind]) return true;
  const isGiven = await askUser(kind);
  if (isGiven) setConsent(kind, true);
  return isGiven;
}
