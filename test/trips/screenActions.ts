// What the ticket's screens call, for the fake phone.
export { tappedLinkStore } from '@/src/device/pushGateway';
export { ticketQuery } from '@/src/queries/ticketQuery';
export { setReminder } from '@/src/stores/reminders';
export { changeTrip, findTrip } from '@/src/stores/trips';
export { pinJourney, saveTrip } from '@/src/trips/actions';
export { loadSavedTrips } from '@/src/trips/runtime';
export { startWatching, stopWatching } from '@/src/trips/watching';
