import { bengaluru } from './bengaluru';
import { chennai } from './chennai';
import { delhi } from './delhi';
import { hyderabad } from './hyderabad';
import { kolkata } from './kolkata';
import { mumbai } from './mumbai';

export const cities = [delhi, mumbai, bengaluru, hyderabad, kolkata, chennai];
