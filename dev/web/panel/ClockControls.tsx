import { DateTime, Duration, type DurationLikeObject } from 'luxon';
import type { ReactElement } from 'react';
import { TIME_ZONE } from '../../clients/DevClient';
import { ActionGroup } from './ActionGroup';
import { PanelCard } from './PanelCard';
import { devClient } from './panelClients';

async function advanceClock(units: DurationLikeObject): Promise<string> {
  const duration = Duration.fromObject(units, { locale: 'en-GB' });
  await devClient.advanceClock(duration.toMillis());
  return `Advanced by ${duration.toHuman()}. Open sessions have expired.`;
}

async function resetClock(): Promise<string> {
  await devClient.setClockOffset(0);
  return 'Back to real time.';
}

async function runHourlyJob(): Promise<string> {
  await devClient.runHourlyJob();
  return 'The hourly job has run: expiry, 24-hour alerts and digests.';
}

export function ClockControls({ offsetMs }: { offsetMs: number }): ReactElement {
  const serverTime = DateTime.now().plus(offsetMs).setZone(TIME_ZONE).setLocale('en-GB');
  return (
    <PanelCard title="Server clock">
      <div>
        <strong>{serverTime.toFormat('cccc d LLLL, HH:mm')}</strong>{' '}
        <small>Paris, {offsetMs === 0 ? 'real time' : 'shifted from real time'}</small>
      </div>
      <ActionGroup
        actions={{
          '+30 minutes': () => advanceClock({ minutes: 30 }),
          '+1 day': () => advanceClock({ days: 1 }),
          Reset: resetClock,
          'Run the hourly job': runHourlyJob,
        }}
      />
    </PanelCard>
  );
}
