import type { AlarmRequest } from '@/src/alarm/prepare';
import { alarmSchema } from '@/src/domain/alarm/alarm';
import { MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import type { SystemSettings } from './options';
import { Phone } from './phone';
import type { Reading } from './receiver';

/** On a moving train, nobody asleep hears less. */
const AUDIBLE_VOLUME = 0.3;

/** The phone as a person meets it: what can be done to it, seen and heard. */
export class TravellersPhone extends Phone {
  /** The sound files that can be heard now. */
  get sounds() {
    const { volume, mutesAlarms } = this.settings;
    const isMuted = volume < AUDIBLE_VOLUME || mutesAlarms;
    // iOS's notifications follow the ringer, and Android's alarm channels the alarm volume.
    if (isMuted) return this.platform === 'ios' ? this.tray.audibleSounds : [];
    const players = [...this.players].filter((player) => player.isAudible());
    const sounds = [...players.map(({ sound }) => sound), ...this.lockedClock.sounds];
    return [...new Set([...this.tray.audibleSounds, ...sounds])];
  }

  /** The notification with buttons, if one is on show. */
  get alert() {
    return [...this.tray.shown.values()].findLast(({ buttons }) => buttons.length > 0) ?? null;
  }

  get isRinging() {
    return this.alert !== null && this.sounds.length > 0;
  }

  get notices() {
    const postings = [...this.tray.shown.values()];
    return postings.filter(({ buttons }) => buttons.length === 0).map(({ title }) => title);
  }

  get storedAlarm() {
    const json = this.disk.rows.get('seeti/v1/activeAlarm/current');
    return json ? alarmSchema.parse(JSON.parse(json)) : null;
  }

  /** Nothing registered, scheduled, running or sounding. */
  get isAtRest() {
    const busy = this.tray.scheduled.size + this.services.size + this.players.size;
    const held = this.receiver.task ?? this.geofences.task ?? this.lockedClock.ring ?? this.alert;
    return !held && busy === 0;
  }

  wait(durationMs = 0, isDone?: () => unknown) {
    return this.clock.runUntil(this.nowMs + durationMs, isDone);
  }

  /** Resolves to whether it rang within the time. */
  sleep(durationMs: number) {
    return this.wait(durationMs, () => this.isRinging);
  }

  async open() {
    await this.unlock();
    this.show('main');
    await this.wait();
    return this.launch().app;
  }

  /** Opens the app, saves an alarm and locks the phone. */
  async arm(request: AlarmRequest, triggerKm = 5, options?: { replace: boolean }) {
    const app = await this.open();
    const prepared = await app.prepareAlarm(request);
    const result =
      prepared.problem === null ? await app.armAlarm(prepared.draft, triggerKm, options) : null;
    await this.lock();
    return result ?? { outcome: prepared.problem };
  }

  /** Swiping the app away comes to the same: the screen goes and any service stays. */
  lock() {
    this.show(null);
    return this.wait();
  }

  /** Resolves once the app has had the tap, which it may first have to start for. */
  async tap(buttonId: string, posting = this.alert) {
    if (!posting?.buttons.some(({ id }) => id === buttonId)) {
      throw new Error(`No "${buttonId}" button is on show.`);
    }
    if (buttonId === 'unlock') return this.unlock();
    if (posting.library === 'alarmClock') this.lockedClock.snooze();
    else if (this.platform === 'android')
      this.sendNotifyKitEvent('ACTION_PRESS', posting, buttonId);
    else {
      const notification = { request: { content: { data: posting.data } } };
      this.lastResponse = { actionIdentifier: buttonId, notification };
      if (this.process) this.process.events.emit('response', this.lastResponse);
      else this.whenRunning(() => {});
    }
    await this.waitForStartUp();
  }

  /** A call, Siri, or a fault in the media system: players stop, and fail for this long. */
  interruptAudio(durationMs: number) {
    this.audioFailsUntilMs = this.nowMs + durationMs;
    this.process?.events.emit('audioInterrupted');
    this.players.clear();
  }

  /** Fixes from the system, whatever the true position. */
  report(...readings: Reading[]) {
    this.receiver.deliver(readings);
    readings.forEach((reading) => this.geofences.see(reading));
    return this.waitForStartUp();
  }

  change(settings: Partial<SystemSettings>) {
    Object.assign(this.settings, settings);
    const isRevoked = [settings.notifications, settings.exactAlarms, settings.isPrecise].includes(
      false,
    );
    const losesLocation = settings.location !== undefined && settings.location !== 'always';
    const losesFixes = losesLocation || settings.isLocationOn === false;
    if (this.platform === 'ios') {
      if (losesFixes) this.failTask(this.receiver);
      return this.wait();
    }
    // Android ends a process that loses a permission, and drops fences when location goes off.
    if (isRevoked || losesLocation) this.kill();
    if (settings.isLocationOn === false) this.failTask(this.geofences);
    if (losesFixes) this.geofences.stop();
    if (settings.blockedChannel) this.sendNotifyKitEvent('CHANNEL_BLOCKED');
    return this.waitForStartUp();
  }

  /** Silences everything, except the notifications that iOS already holds. */
  forceStop() {
    this.kill();
    this.receiver.stop();
    this.geofences.stop();
    if (this.platform === 'android') this.tray.suspend();
  }

  /** Nobody opens the app. The phone is unlocked at once, unless its owner is asleep. */
  async reboot(offForMs = 30 * SECOND_MS, { staysLocked = false } = {}) {
    this.forceStop();
    this.tray.suspend();
    this.lockedClock.stop();
    this.receiver.coolDown();
    this.isAwaitingUnlock = true;
    await this.wait(offForMs);
    if (this.settings.restoresAfterBoot) this.lockedClock.onLockedBoot();
    if (!staysLocked) await this.unlock();
  }

  /** The first unlock after a restart, which lets the system restore tasks and triggers. */
  async unlock() {
    if (!this.isAwaitingUnlock) return;
    this.isAwaitingUnlock = false;
    if (!this.settings.restoresAfterBoot) return;
    this.lockedClock.onUnlock();
    delete this.receiver.task?.options.timeInterval;
    this.receiver.start();
    this.geofences.start();
    this.tray.restore();
    await this.waitForStartUp();
  }

  private async waitForStartUp() {
    await this.wait();
    await this.wait(MINUTE_MS, () => !this.starting);
    await this.wait();
  }

  /** An event that carries only an error. */
  private failTask({ task, isWatching }: Phone['receiver' | 'geofences']) {
    if (task && isWatching) this.sendTaskEvent(task.name, null, { message: 'Not available' });
  }
}
