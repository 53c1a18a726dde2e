import { haversineKm, type Position } from '@/src/domain/geo';
import { MINUTE_MS } from '@/src/domain/time';
import type { Cancel } from './clock';
import type { Phone } from './phone';

const LOOKS_EVERY_MS = 2 * MINUTE_MS;
const LONGEST_DELIVERY_MS = 4 * MINUTE_MS;
const REPEAT_CHANCE = 0.1;

export const GeofencingEventType = { Enter: 1, Exit: 2 };

export interface Region {
  identifier: string;
  latitude: number;
  longitude: number;
  radius: number;
  notifyOnExit?: boolean;
}

/** Events come up to six minutes late, twice or never, and need the network. */
export class Geofences {
  task: { name: string; regions: Region[] } | null = null;

  private wasInside = new Map<Region, boolean>();
  private cancelNext: Cancel | null = null;

  constructor(
    private phone: Phone,
    private lossChance: number,
  ) {}

  get isWatching() {
    return this.cancelNext !== null;
  }

  start() {
    this.stop();
    if (this.task && this.phone.settings.isLocationOn) this.keepLooking();
  }

  stop() {
    this.cancelNext?.();
    this.cancelNext = null;
    this.reportStateAgain();
  }

  reportStateAgain() {
    this.wasInside.clear();
  }

  /** Fences follow whatever position the system has, a false one included. */
  see(position: Position | null) {
    const { phone, task } = this;
    const canSee = phone.settings.isPrecise && phone.world.hasNetwork(phone.nowMs);
    if (!task || !this.isWatching || !position || !canSee) return;
    for (const region of task.regions) {
      const centre = { lat: region.latitude, lng: region.longitude };
      const isInside = haversineKm(position, centre) * 1000 <= region.radius;
      if (this.wasInside.get(region) === isInside) continue;
      this.wasInside.set(region, isInside);
      if (isInside || region.notifyOnExit !== false) this.report(region, isInside);
    }
  }

  private keepLooking() {
    this.cancelNext = this.phone.clock.after(LOOKS_EVERY_MS, () => {
      this.keepLooking();
      this.see(this.phone.position);
    });
  }

  private report(region: Region, isInside: boolean) {
    const { random, clock } = this.phone;
    if (random.chance(this.lossChance)) return;
    const eventType = GeofencingEventType[isInside ? 'Enter' : 'Exit'];
    for (let copies = random.chance(REPEAT_CHANCE) ? 2 : 1; copies > 0; copies--) {
      clock.after(random.between(0, LONGEST_DELIVERY_MS), () => {
        if (!this.task?.regions.includes(region) || !this.isWatching) return;
        if (this.phone.position) this.phone.sendTaskEvent(this.task.name, { eventType, region });
      });
    }
  }
}
