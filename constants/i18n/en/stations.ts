export const stations = {
  stations_choose: 'Choose a station',
  stations_search: 'Station name or code',
  stations_recent: 'Recent',
  stations_main: 'Main stations',
  stations_on_route: 'Stops of this train',
  stations_matches: 'Matches “{name}”',
  stations_near: '{distance} from {name}',
  stations_use_code: 'Use this code',
  stations_code_unlisted: 'It is not in the station list on this phone',
  stations_none: 'No station matches',
  stations_none_hint: 'Try another spelling, or type its code in capitals.',
  stations_none_on_route: 'No stop of this train matches',
  stations_none_on_route_hint: 'Clear the text to see all its stops.',

  stations_train_choose: 'Choose a train',
  stations_train_search: 'Train number or name',
  stations_train_hint: '5 digits, or part of its name',
  stations_train_remove: 'Remove the train',
  stations_train_use_number: 'Use this train number',
  stations_train_numbered: 'Train {number}',
  stations_train_none: 'No train matches',
  stations_train_none_hint: 'Try another spelling, or the 5-digit number on your ticket.',
  stations_train_no_names: 'Train names haven’t loaded',
  stations_train_no_names_hint: 'Type the 5-digit number on your ticket instead.',

  stations_credit:
    'Station data © OpenStreetMap contributors and railgaddi (ODbL), with DataMeet, Wikidata and the Ministry of Railways’ 2017 timetable (data.gov.in, GODL-India).',
};
