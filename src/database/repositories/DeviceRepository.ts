import { buildInsert } from '../statements';
import type { Device } from '../../types/records';
import type { DatabaseConnection } from '../DatabaseConnection';

export class DeviceRepository {
  constructor(private readonly connection: DatabaseConnection) {}

  async getLastCompatible(): Promise<Device | null> {
    const [row] = await this.connection.query(
      'SELECT * FROM device WHERE compatible = 1 ORDER BY lastSeen DESC LIMIT 1',
    );
    if (!row) {
      return null;
    }
    return {
      id: String(row.id),
      model: String(row.model),
      firmware: String(row.firmware),
      ssid: String(row.ssid),
      lastSeen: String(row.lastSeen),
      compatible: true,
    };
  }

  async save({
    id,
    model,
    firmware,
    ssid,
    lastSeen,
    compatible,
  }: Device): Promise<void> {
    const columns = { id, model, firmware, ssid, lastSeen, compatible };
    await this.connection.write((transaction) =>
      transaction.add(buildInsert('device', columns, 'INSERT OR REPLACE')),
    );
  }
}
