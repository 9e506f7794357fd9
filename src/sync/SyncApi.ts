import createClient, { type Client } from 'openapi-fetch';
import { sendWithTimeout } from './sendWithTimeout';
import { ServerError, SignedOutError, type ErrorBody } from './syncErrors';
import type { components, paths } from './generated/api';
import type { ExchangedRecord } from '../database/sync/exchangedRecords';
import type { SyncCursor } from '../database/sync/syncCursor';
import type { Services } from '../services/Services';

type Schemas = components['schemas'];
export type LinkedToken = Schemas['LinkedToken'];
export type PairingCode = Schemas['PairingCodeResponse'];

export type SyncServices = Pick<
  Services,
  'cloudIdentity' | 'fileTransfer' | 'syncServer'
>;

type SpaceVersion = Pick<SyncCursor, 'spaceId' | 'checkpoint'>;

interface ApiResult<Data> {
  data?: Data;
  error?: ErrorBody;
  response: Response;
}

function throwIfFailed(status: number, body?: ErrorBody): void {
  if (status === 401) {
    throw new SignedOutError();
  }
  if (status < 200 || status > 299) {
    throw new ServerError(status, body);
  }
}

function parseErrorBody(text: string): ErrorBody | undefined {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function getSpaceQuery({ spaceId, checkpoint }: SpaceVersion): {
  spaceId?: string;
  checkpoint?: string;
} {
  return { spaceId: spaceId ?? undefined, checkpoint: checkpoint ?? undefined };
}

/** The server's calls under one token. Failures are those of `syncErrors`. */
export class SyncApi {
  private readonly headers: Record<string, string>;
  private readonly client: Client<paths>;

  constructor(
    private readonly services: SyncServices,
    readonly token: string,
    private readonly signal?: AbortSignal,
  ) {
    this.headers = { Authorization: `Bearer ${token}` };
    this.client = createClient<paths>({
      baseUrl: services.syncServer.baseUrl,
      headers: this.headers,
      fetch: (request) => services.syncServer.fetch(request),
    });
  }

  pullRecords(cursor: SyncCursor): Promise<Schemas['PullResponse']> {
    const query = {
      ...getSpaceQuery(cursor),
      since: cursor.since ?? undefined,
    };
    return this.sendRequest((signal) =>
      this.client.POST('/sync/pull', { params: { query }, signal }),
    );
  }

  pushRecords(
    cursor: SpaceVersion,
    records: ExchangedRecord[],
  ): Promise<Schemas['PushResponse']> {
    const params = { query: getSpaceQuery(cursor) };
    return this.sendRequest((signal) =>
      this.client.POST('/sync/push', { params, body: { records }, signal }),
    );
  }

  uploadFile(id: string, path: string): Promise<void> {
    return this.transferFile('uploadFile', id, path);
  }

  downloadFile(id: string, path: string): Promise<void> {
    return this.transferFile('downloadFile', id, path);
  }

  createPairingCode(deviceLabel: string): Promise<PairingCode> {
    return this.sendRequest((signal) =>
      this.client.POST('/pairing-codes', { body: { deviceLabel }, signal }),
    );
  }

  redeemPairingCode(
    code: string,
    deviceLabel: string,
  ): Promise<Schemas['RedeemPairingCodeResponse']> {
    return this.sendRequest((signal) =>
      this.client.POST('/pairing-codes/redeem', {
        body: { code, deviceLabel },
        signal,
      }),
    );
  }

  async listLinkedTokens(): Promise<LinkedToken[]> {
    const { tokens } = await this.sendRequest((signal) =>
      this.client.GET('/space/tokens', { signal }),
    );
    return tokens;
  }

  async unlinkToken(id: string): Promise<void> {
    await this.sendRequest((signal) =>
      this.client.DELETE('/space/tokens/{id}', {
        params: { path: { id } },
        signal,
      }),
    );
  }

  /** Rejects with `spaceChanged` if the token now reaches another space. */
  async deleteSpace({ spaceId }: SyncCursor): Promise<void> {
    await this.pushRecords({ spaceId, checkpoint: null }, []);
    await this.sendRequest((signal) =>
      this.client.DELETE('/space', { signal }),
    );
  }

  private async sendRequest<Data>(
    request: (signal: AbortSignal) => Promise<ApiResult<Data>>,
  ): Promise<Data> {
    const { data, error, response } = await sendWithTimeout(
      ({ signal }) => request(signal),
      this.signal,
    );
    throwIfFailed(response.status, error);
    return data as Data;
  }

  private async transferFile(
    method: 'uploadFile' | 'downloadFile',
    id: string,
    path: string,
  ): Promise<void> {
    const { fileTransfer, syncServer } = this.services;
    const url = `${syncServer.baseUrl}/media/${id}`;
    const { status, body } = await sendWithTimeout(
      (controls) =>
        fileTransfer[method]({ url, path, headers: this.headers, ...controls }),
      this.signal,
    );
    throwIfFailed(status, parseErrorBody(body));
  }
}

/** Rejects with `SignedOutError` when the device has no cloud account. */
export async function connectSyncApi(
  services: SyncServices,
  signal?: AbortSignal,
): Promise<SyncApi> {
  const token = await sendWithTimeout(
    () => services.cloudIdentity.getToken(),
    signal,
  );
  if (token === null) {
    throw new SignedOutError();
  }
  return new SyncApi(services, token, signal);
}
