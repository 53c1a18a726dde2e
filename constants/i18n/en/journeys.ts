export const journeys = {
  journeys_title: 'With a change',
  journeys_no_direct: 'No direct train',
  journeys_footnote:
    'By timetable. Each train needs its own ticket. Tap a journey for its trains, or to save it.',
  journeys_changes_one: '{count} change',
  journeys_changes_other: '{count} changes',
  journeys_soonest: 'Arrives first',
  journeys_fewest_changes: 'Fewest changes',
  journeys_shortest: 'Shortest',
  journeys_wait: '{duration} wait',
  journeys_wait_at_night: '{duration} at night',
  journeys_arrives: 'Arrives {date}, {time}',
  journeys_own_tickets: 'Each train needs its own ticket.',
  journeys_no_waiting: 'The next train does not wait for a late one.',
  journeys_change: 'Change trains: {duration}',
  journeys_change_at_night: 'Change at night: {duration}',
  journeys_crossing:
    'Make your own way to {station}, {distance} away. The wait allows {duration} for that.',
  journeys_if_missed:
    'If you miss it: {train} leaves {station} {duration} later, on {date} at {time}.',
  journeys_if_missed_day: 'If you miss it, the next is not until {date} at {time}: {train}.',
  journeys_if_missed_none: 'If you miss it, no other direct train follows within a week.',
  journeys_change_time: 'Time to change',
  journeys_change_time_is: '{duration} to change',
  journeys_change_time_hint:
    'The least time that you want between two long-distance trains. They can run hours late.',
  journeys_change_time_locals:
    'Between two local trains, {duration} is allowed. Crossing a city gets time of its own.',
  journeys_none: 'The timetable has no journey with changes either.',
  journeys_next_day: 'The next day that works is {date}.',
  journeys_nearby: 'Nearby stations that work',

  journeys_by_road: 'These stations are {distance} apart. By road, allow {duration}.',
  journeys_later_as_soon: 'Leaving on {date} gets you there just as soon.',

  journeys_none_left: 'No journey with changes is left today either.',
  journeys_show_roundabout: 'Show a roundabout way from {from} to {to}',
  journeys_roundabout: 'Roundabout',
};
