import { readOptionalText } from '../rows';
import { buildInsert } from '../statements';
import type { Entitlement } from '../../types/records';
import type { DatabaseConnection } from '../DatabaseConnection';

/** Caches the store's last answer, so that the tier holds offline. */
export class EntitlementRepository {
  constructor(private readonly connection: DatabaseConnection) {}

  async get(): Promise<Entitlement | null> {
    const [row] = await this.connection.query('SELECT * FROM entitlement');
    if (!row) {
      return null;
    }
    return {
      productId: String(row.productId),
      active: Boolean(row.active),
      expiresAt: readOptionalText(row.expiresAt),
      lastVerified: String(row.lastVerified),
    };
  }

  async save({
    productId,
    active,
    expiresAt,
    lastVerified,
  }: Entitlement): Promise<void> {
    const columns = { productId, active, expiresAt, lastVerified };
    await this.connection.write(
      (transaction) =>
        transaction.add(
          { sql: 'DELETE FROM entitlement' },
          buildInsert('entitlement', columns),
        ),
      'internal',
    );
  }
}
