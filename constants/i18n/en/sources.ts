/** Where an answer comes from: the timetable, the provider or the samples. */
export const sources = {
  timetable_notice: 'By timetable of {month}',
  timetable_notice_offline: 'Offline — by timetable of {month}',
  timetable_older: 'This train’s times are older, and may have changed.',
  timetable_replaced: 'Updated with the railway’s data',
  timetable_downloading: 'Saving the timetable for use offline',
  offline_copy_downloading: 'Saving Seeti and its maps for use offline',
  timetable_lacks:
    'It isn’t in the timetable of {month}, which lacks newer trains, most specials and Mumbai’s locals.',
  provider_lacks: 'The railway’s data has nothing for this search.',
  sample_lacks: 'It isn’t among the samples, which have only a few invented trains and PNRs.',
  sample_enter: 'Try sample data',
  sample_enter_hint:
    'Live reports, PNR and seats need a rail data key. See them on invented trains.',
  sample_leave: 'Back to real trains',
  sample_leave_hint: 'What you saved here stays among the samples.',
  needs_paid_plan: 'This needs a paid rail data plan',
  needs_paid_plan_hint:
    'RailRadar’s free plan has no PNR, seats or fares. Whoever runs this copy of Seeti can change the plan.',
  needs_provider: 'This needs a rail data key',
  needs_provider_pnr: 'A PNR check needs a rail data key',
  needs_provider_seats: 'Seats and fares need a rail data key',
  needs_provider_hint:
    'The timetable can’t tell this. Whoever runs this copy of Seeti can add a RailRadar key as RAIL_API_KEY.',
};
