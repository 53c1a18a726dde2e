import ical, { ICalAlarmType } from 'ical-generator';
import { MINUTE_MS } from '@/src/domain/time';
import type { Notice } from './pushGateway';

const EVENT_MS = 15 * MINUTE_MS;

/** A closed page cannot remind anyone, so their calendar does. The same id replaces its event. */
export function saveCalendarFile({ id, title, body, link }: Notice, atMs: number) {
  const calendar = ical({ prodId: { company: 'Seeti', product: 'Seeti' } });
  calendar.createEvent({
    id: `${id}@seeti`,
    start: new Date(atMs),
    end: new Date(atMs + EVENT_MS),
    summary: title,
    description: body,
    url: link && new URL(link, location.origin).href,
    alarms: [{ type: ICalAlarmType.display, trigger: 1 }],
  });

  const anchor = document.createElement('a');
  anchor.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(calendar.toString())}`;
  anchor.download = `seeti-${id}.ics`;
  anchor.click();
}
