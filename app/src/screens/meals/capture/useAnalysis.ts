import type { MealDraft } from '@health-trends/core/meals';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';
import { askConsent } from '@/components/askConsent';
import { showToast } from '@/components/toast';
import { useRootNavigation } from '@/routes';
import { analyse, draftById, failureOf, useCapture } from '@/stores/capture.store';
import { useConnection } from '@/stores/connection.store';
import { ensureConsent } from '@/stores/consent.store';
import { whenAllowed } from '@/stores/paywall.store';
import { permissionNow } from '@/stores/plan.store';
import { dropDraft, sayPhotoWaits } from '../mealActions';

/** Leads a draft through the plan, the consent and the analysis to Review. Returns what starts it. */
export function useAnalysis(draft: MealDraft, startsAtOnce: boolean): () => void {
  const navigation = useRootNavigation();
  const draftId = draft.id;
  const isClosed = useRef(false);

  async function send() {
    Keyboard.dismiss();
    if (!(await ensureConsent('mealPhoto', askConsent))) return;
    const analysis = await analyse(draftId);
    if (!isClosed.current || !draftById(draftId)) return;
    if (analysis)
      showToast(analysis.isFood ? 'Your estimate is ready in the Log' : 'No food found in your photo');
    else if (failureOf(useCapture.getState(), draftId))
      showToast('The analysis failed. Try again from the Log');
  }

  // A sheet cannot be presented over one that is still sliding in, so a lock waits for a tap.
  const sendIfOpen = useEffectEvent(() => {
    if (permissionNow('photo').isAllowed && useConnection.getState().isReachable) void send();
  });
  useEffect(() => {
    if (startsAtOnce) sendIfOpen();
  }, [startsAtOnce]);

  const isReady = useIsFocused() && draft.analysis?.isFood;
  useEffect(() => {
    if (isReady) navigation.replace('Review', { draftId });
  }, [isReady, navigation, draftId]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        const left = draftById(draftId);
        if (!left || data.action.type === 'REPLACE') return;
        isClosed.current = true;
        if (left.analysis?.isFood === false) void dropDraft(left);
        else sayPhotoWaits();
      }),
    [navigation, draftId],
  );

  return () => whenAllowed(navigation, 'photo', () => void send());
}
