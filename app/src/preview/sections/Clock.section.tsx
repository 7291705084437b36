import { addDays } from '@health-trends/core/time';
import { useState } from 'react';
import { useClock } from '@/stores/clock.store';
import { Action, Choice, Hint, Row, Section } from '../controls';
import { browserZone, devices } from '../devices';
import { usePhone } from '../panel.store';
import { changePhone, setNow } from '../phone';

function ClockControls({ wallClock, zone }: { wallClock: string; zone: string }) {
  const [typed, setTyped] = useState<string | null>(null);
  const [zones] = useState(() =>
    [...new Set([zone, browserZone(), ...Intl.supportedValuesOf('timeZone')])].sort(),
  );
  const morningIn = (days: number) => setNow(`${addDays(wallClock.slice(0, 10), days)}T08:00`);

  return (
    <>
      <label className="pv-field">
        Date and time
        <input
          type="datetime-local"
          min="2000-01-01T00:00"
          max="2099-12-31T23:59"
          required
          value={typed ?? wallClock}
          onBlur={() => setTyped(null)}
          onChange={({ target }) => {
            setTyped(target.value);
            // A year that is half typed is outside the limits.
            if (target.validity.valid) void setNow(target.value);
          }}
        />
      </label>
      <Choice
        label="Time zone"
        value={zone}
        options={zones.map((value) => ({ value, label: value.replaceAll('_', ' ') }))}
        onChange={(value) => changePhone({ zone: value })}
      />
      <Row>
        <Action label="Next morning" onPress={() => morningIn(1)} />
        <Action label="Next week" onPress={() => morningIn(7)} />
        <Action label="Real time" onPress={() => changePhone({ setTime: null, zone: null })} />
      </Row>
      <Hint>
        Health shows what it held at that time. A sample carries on for four months. Choosing a time zone is a
        flight: past days stay as they were, until data is loaded again.
      </Hint>
    </>
  );
}

export function ClockSection() {
  const now = useClock((clock) => clock.now);
  const zone = usePhone((phone) => phone.zone) ?? browserZone();
  const calendar = devices.clock.calendar();
  const time = new Date(calendar.minuteOf(now) * 60_000).toISOString().slice(11, 16);
  const status = new Date(now).toLocaleString('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: zone,
  });
  return (
    <Section title="Clock" status={now === 0 ? '' : status}>
      <ClockControls wallClock={`${calendar.dateOf(now)}T${time}`} zone={zone} />
    </Section>
  );
}
