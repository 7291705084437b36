import { Action, Hint, Row, Section, Toggle } from '../controls';
import { usePhone } from '../panel.store';
import { foreground, freshInstall, setPhone } from '../phone';

function confirmFreshInstall() {
  if (confirm('Remove the app’s meals, reports and settings? The health data stays.')) freshInstall();
}

export function PhoneSection() {
  const isOnline = usePhone((phone) => phone.isOnline);
  return (
    <Section title="Phone" status={isOnline ? 'Online' : 'Airplane mode'}>
      <Toggle label="Airplane mode" isOn={!isOnline} onChange={(isOn) => setPhone({ isOnline: !isOn })} />
      <Row>
        <Action label="Foreground the app" onPress={foreground} />
        <Action label="Fresh install" onPress={confirmFreshInstall} />
      </Row>
      <Hint>A browser has no pull-down. Foregrounding the app reads Health again.</Hint>
    </Section>
  );
}
