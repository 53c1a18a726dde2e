import type { Service } from '@/src/domain/timetable/calendar';
import { setOnce, type Archive, type Cell } from './archive';
import { choiceIn, dayIn } from './cells';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

const weekdayBits = (runsOn: (weekday: string) => boolean) =>
  WEEKDAYS.reduce((bits, weekday, index) => (runsOn(weekday) ? bits | (1 << index) : bits), 0);

const weeklyService = (weekdays: number, cell: Cell): Service => ({
  weekdays,
  firstDay: dayIn(cell, 'start_date'),
  lastDay: dayIn(cell, 'end_date'),
  addedDays: [],
  removedDays: [],
});

const SPELLED_OUT =
  /^(?<days>(?:(?:mon|tue|wed|thu|fri|sat|sun)-?)+)_(?<start_date>\d{8})-(?<end_date>\d{8})$/;

/** The all-India feed drops some calendar rows, but its ids read `Mon-Thu_20260615-20270830`. */
export function serviceSpelledBy(serviceId: string): Service | undefined {
  const parts = SPELLED_OUT.exec(serviceId.toLowerCase())?.groups;
  if (!parts) return undefined;
  const weekdays = weekdayBits((weekday) => parts.days!.includes(weekday.slice(0, 3)));
  return weeklyService(weekdays, (name) => parts[name]!);
}

/** Services by id, from calendar.txt and calendar_dates.txt. Either may be absent. */
export function readServices(archive: Archive): Map<string, Service> {
  const services = new Map<string, Service>();

  if (archive.has('calendar.txt')) {
    archive.read('calendar.txt', ['service_id', ...WEEKDAYS, 'start_date', 'end_date'], (cell) => {
      const weekdays = weekdayBits((weekday) => choiceIn(cell, weekday, { 0: false, 1: true }));
      setOnce(services, cell('service_id'), weeklyService(weekdays, cell));
    });
  }

  if (archive.has('calendar_dates.txt')) {
    archive.read('calendar_dates.txt', ['service_id', 'date', 'exception_type'], (cell) => {
      const [id, day] = [cell('service_id'), dayIn(cell, 'date')];
      const byDatesAlone = {
        weekdays: 0,
        firstDay: day,
        lastDay: day,
        addedDays: [],
        removedDays: [],
      };
      const service = services.get(id) ?? serviceSpelledBy(id) ?? byDatesAlone;
      services.set(id, service);
      choiceIn(cell, 'exception_type', { 1: service.addedDays, 2: service.removedDays }).push(day);
      if (service.weekdays === 0) {
        service.firstDay = Math.min(service.firstDay, day);
        service.lastDay = Math.max(service.lastDay, day);
      }
    });
  }
  return services;
}

/** GTFS lets a trip start after 24:00. A run is named by the day on which it really leaves. */
export function shiftedService(service: Service, days: number): Service {
  const turn = days % 7;
  return {
    weekdays: ((service.weekdays << turn) | (service.weekdays >> (7 - turn))) & 0x7f,
    firstDay: service.firstDay + days,
    lastDay: service.lastDay + days,
    addedDays: service.addedDays.map((day) => day + days),
    removedDays: service.removedDays.map((day) => day + days),
  };
}

export const everRuns = ({ weekdays, firstDay, lastDay, addedDays }: Service) =>
  addedDays.length > 0 || (weekdays !== 0 && firstDay <= lastDay);
