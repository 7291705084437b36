import { DISCLAIMER } from '@health-trends/core/model';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { usePlaceToasts } from '@/components/toastPlace';
import { requestHealthAccess } from '@/stores/access.store';
import { refreshHealth } from '@/stores/refresh.store';
import { updateSettings, useSettings } from '@/stores/settings.store';
import { Pager } from './components/Pager';
import { Slide } from './components/Slide';

function DisclaimerPage({ onNext }: { onNext: () => void }) {
  const [hasDeclined, setHasDeclined] = useState(false);
  function answer(disclaimerAccepted: boolean) {
    updateSettings({ disclaimerAccepted });
    setHasDeclined(!disclaimerAccepted);
    if (disclaimerAccepted) onNext();
  }
  return (
    <Slide
      page={1}
      scene={{ icon: Sunrise, sky: ['#0485f7', '#ffb199'] }}
      title="Know your morning"
      text="Recovery, training load, stress and meals from Apple Health, with every number explained."
      extra={
        <>
          <Notice tone="neutral" title="Before you start" message={DISCLAIMER} />
          {hasDeclined && <Notice tone="danger" title="The app can be used only once you accept this." />}
        </>
      }
    >
      <Button label="Accept and continue" onPress={() => answer(true)} />
      <Button label="Decline" variant="tertiary" onPress={() => answer(false)} />
    </Slide>
  );
}

function WatchPage({ onNext }: { onNext: () => void }) {
  return (
    <Slide
      page={2}
      scene={{ icon: Watch, sky: ['#141a4d', '#5b4bd6'] }}
      title="Best with a watch"
      text="Worn overnight, a watch adds HRV, resting heart rate and sleep stages. Recovery and Stress Trend come from those."
      extra={
        <Notice
          tone="neutral"
          title="No watch?"
          message="Steps, Training Load, meals and reports work with your iPhone alone."
        />
      }
    >
      <Button label="Continue" onPress={onNext} />
    </Slide>
  );
}

function finish() {
  updateSettings({ onboarded: true });
  void refreshHealth();
}

function HealthPage() {
  const [state, setState] = useState<'idle' | 'asking' | 'failed'>('idle');
  function connect() {
    setState('asking');
    requestHealthAccess().then(finish, () => setState('failed'));
  }
  return (
    <Slide
      page={3}
      scene={{ icon: HeartPulse, sky: ['#e11d58', '#fb923c'] }}
      title="Connect Apple Health"
      text="The app reads your activity, heart, sleep and food, and can save the meals that you log. It reads mindful sessions so that breathing exercises don’t inflate your HRV. Allow as much as you like."
      extra={
        state === 'failed' ? (
          <Notice
            tone="danger"
            title="Health did not answer"
            message="Try again, or go on and connect it later from Settings."
          />
        ) : (
          <Notice
            tone="neutral"
            title="Scores are made on your iPhone"
            message="There is no account. No health data or photo leaves it until you agree."
          />
        )
      }
    >
      <Button
        label="Continue"
        spokenLabel="Continue to Health"
        isBusy={state === 'asking'}
        onPress={connect}
      />
      {state === 'failed' && <Button label="Go on without Health" variant="tertiary" onPress={finish} />}
    </Slide>
  );
}

export function OnboardingScreen() {
  const hasAccepted = useSettings((settings) => settings.disclaimerAccepted);
  const [turn, setTurn] = useState({ page: hasAccepted ? 1 : 0 });
  usePlaceToasts('untitled');
  // The later pages do not exist until the disclaimer is accepted, so no swipe gets past it.
  return (
    <Pager turn={turn}>
      <DisclaimerPage onNext={() => setTurn({ page: 1 })} />
      {hasAccepted && <WatchPage onNext={() => setTurn({ page: 2 })} />}
      {hasAccepted && <HealthPage />}
    </Pager>
  );
}
