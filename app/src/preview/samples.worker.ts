import { sampleHistory, type HistoryKind } from '@health-trends/core/localHealth';
import { readExport } from '@health-trends/core/localHealth/export';
import { addDays, zoneCalendar, type LocalDate } from '@health-trends/core/time';
import { expose } from 'comlink';

/** A sample history runs this far past today, for the clock to be moved into. */
const DAYS_AHEAD = 120;

const work = {
  readExport: (file: Blob, onProgress: (share: number) => void) => readExport(file, { onProgress }),
  sampleHistory(kind: HistoryKind, today: LocalDate, zone: string, days: number | undefined) {
    const calendar = zoneCalendar(zone);
    return sampleHistory(kind, today, calendar.startOf(addDays(today, DAYS_AHEAD)), calendar, { days });
  },
};

export type SampleWork = typeof work;

expose(work);
