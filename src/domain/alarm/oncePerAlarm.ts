import type { Alarm } from './alarm';

/** An alarm is replaced, never changed, and every layer of the phone asks it the same things. */
export function oncePerAlarm<T>(work: (alarm: Alarm) => T) {
  const answers = new WeakMap<Alarm, T>();
  return (alarm: Alarm): T => {
    const answer = answers.get(alarm) ?? work(alarm);
    answers.set(alarm, answer);
    return answer;
  };
}
