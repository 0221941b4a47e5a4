import { randomUUID } from 'expo-crypto';

import type { Tank } from '../../src/types/api';
import type { Unsubscribe } from '../../src/types/dependencies';
import type { PushGateway, PushHandler, PushMessage } from '../../src/types/push';
import { getLevelPct } from '../../src/utils/tanks/tankFormat';

type AlarmTank = Pick<Tank, 'id' | 'code' | 'capacityT' | 'lowAlarmPct'>;

/** Emits messages on demand. With `serverGateway`, it also passes on the real server's. */
export class FakePushGateway implements PushGateway {
  private readonly handlers = new Set<PushHandler>();
  private readonly disarmedTankIds = new Set<string>();

  constructor(private readonly serverGateway?: PushGateway) {
    serverGateway?.onMessage((message) => this.emit(message));
  }

  async register(token: string): Promise<void> {
    await this.serverGateway?.register(token);
  }

  onMessage(handler: PushHandler): Unsubscribe {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  async fetchMessages(): Promise<void> {
    await this.serverGateway?.fetchMessages();
  }

  async emit(message: PushMessage): Promise<void> {
    await Promise.all([...this.handlers].map((handler) => handler(message)));
  }

  /** Like the server, alarms once per drop and re-arms at the sensor tolerance above the threshold. */
  async reportTankLevel(tank: AlarmTank, remainingT: number): Promise<void> {
    const remainingKg = Math.round(remainingT * 1_000);
    const capacityKg = Math.round(tank.capacityT * 1_000);
    const thresholdKg = (capacityKg * tank.lowAlarmPct) / 100;
    if (remainingKg >= thresholdKg + Math.max(capacityKg / 100, 200))
      this.disarmedTankIds.delete(tank.id);
    if (remainingKg >= thresholdKg || this.disarmedTankIds.has(tank.id)) return;

    this.disarmedTankIds.add(tank.id);
    await this.emit({
      id: randomUUID(),
      type: 'tank_alarm',
      title: `Tank ${tank.code} is low`,
      body: `${remainingT.toFixed(1)} t left (${getLevelPct(remainingT, tank.capacityT)}%).`,
      subjectId: tank.id,
      createdAt: new Date().toISOString(),
    });
  }
}
