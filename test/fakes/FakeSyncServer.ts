import { createHash, randomUUID } from 'node:crypto';
import { FakeSyncSpace, type ServerRecord } from './FakeSyncSpace';
import type { SyncServer } from '../../src/services/SyncServer';
import type { ErrorBody } from '../../src/sync/syncErrors';

/** Replaces one call; `respond` runs the server's own handling. */
type Interceptor = (
  respond: (body?: Uint8Array) => Promise<Response>,
) => Promise<Response>;

interface TokenEntry {
  id: string;
  space: FakeSyncSpace;
  deviceLabel: string | null;
}

export function createErrorResponse(
  status: number,
  code: ErrorBody['code'],
  recordIndexes?: number[],
) {
  return Response.json({ code, message: code, recordIndexes }, { status });
}

/** The sync API in memory. It can delay, fail, or refuse every token. */
export class FakeSyncServer implements SyncServer {
  readonly baseUrl = 'http://127.0.0.1';
  /** Each received call, such as `POST /sync/pull`. */
  readonly calls: string[] = [];
  delayMs = 0;
  /** `unreachable` rejects; a number answers with that status. */
  failure: 'unreachable' | 401 | 503 | null = null;
  pageSize = 1000;
  isRecordValid: (record: ServerRecord) => boolean = () => true;
  private readonly entriesByToken = new Map<string, TokenEntry>();
  private readonly spacesByCode = new Map<string, FakeSyncSpace>();
  private readonly interceptors: {
    callPrefix: string;
    intercept: Interceptor;
  }[] = [];

  /** The spaces that a token reaches, in order of first use. */
  get spaces() {
    return [
      ...new Set([...this.entriesByToken.values()].map(({ space }) => space)),
    ];
  }

  /** Handles the next call that starts with `callPrefix` with `intercept`. */
  interceptNext(callPrefix: string, intercept: Interceptor) {
    this.interceptors.push({ callPrefix, intercept });
  }

  /** The server handles the call, but its response never arrives. */
  loseNextResponse(callPrefix: string) {
    this.interceptNext(callPrefix, async (respond) => {
      await respond();
      throw new TypeError('Network request failed');
    });
  }

  clearInterceptors() {
    this.interceptors.length = 0;
  }

  erase() {
    this.entriesByToken.clear();
  }

  async fetch(request: Request) {
    const call = `${request.method} ${new URL(request.url).pathname}`;
    this.calls.push(call);
    if (this.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    }
    if (this.failure === 'unreachable') {
      throw new TypeError('Network request failed');
    }
    if (this.failure !== null) {
      return createErrorResponse(
        this.failure,
        this.failure === 401 ? 'unauthorized' : 'unavailable',
      );
    }
    const sentBody = new Uint8Array(await request.arrayBuffer());
    const respond = async (body: Uint8Array = sentBody) =>
      this.route(call, request, body);
    const index = this.interceptors.findIndex(({ callPrefix }) =>
      call.startsWith(callPrefix),
    );
    return index < 0
      ? respond()
      : this.interceptors.splice(index, 1)[0].intercept(respond);
  }

  private route(call: string, request: Request, body: Uint8Array) {
    const token = String(request.headers.get('Authorization'));
    const caller = this.entriesByToken.get(token) ?? {
      id: randomUUID(),
      space: new FakeSyncSpace(),
      deviceLabel: null,
    };
    this.entriesByToken.set(token, caller);
    if (call.includes(' /media/')) {
      const id = call.split('/')[2];
      return request.method === 'PUT'
        ? this.storeFile(caller.space, id, body)
        : this.readFile(caller.space, id);
    }
    const json = JSON.parse(new TextDecoder().decode(body) || '{}');
    return call.includes(' /sync/')
      ? this.exchangeRecords(
          caller.space,
          new URL(request.url).searchParams,
          json.records,
        )
      : this.manageSpace(call, caller, json);
  }

  private exchangeRecords(
    space: FakeSyncSpace,
    query: URLSearchParams,
    records?: ServerRecord[],
  ) {
    if ((query.get('spaceId') ?? space.id) !== space.id) {
      return createErrorResponse(409, 'spaceChanged');
    }
    if (
      !space.commits.includes(query.get('checkpoint') ?? space.latestCommit)
    ) {
      return createErrorResponse(409, 'checkpointUnknown');
    }
    if (!records) {
      return Response.json(space.pull(query.get('since') ?? '', this.pageSize));
    }
    if (records.length > 500) {
      return createErrorResponse(422, 'invalidRequest');
    }
    const invalidIndexes = records.flatMap((record, index) =>
      this.isRecordValid(record) ? [] : index,
    );
    return invalidIndexes.length > 0
      ? createErrorResponse(422, 'invalidRecord', invalidIndexes)
      : Response.json(space.push(records));
  }

  private storeFile(space: FakeSyncSpace, id: string, bytes: Uint8Array) {
    const record = space.entries.get(id)?.record;
    if (!record || !('fileSha256' in record)) {
      return createErrorResponse(404, 'notFound');
    }
    if (
      createHash('sha256').update(bytes).digest('hex') !== record.fileSha256
    ) {
      return createErrorResponse(422, 'fileMismatch');
    }
    space.files.set(id, bytes);
    return new Response(null, { status: 204 });
  }

  private readFile(space: FakeSyncSpace, id: string) {
    const bytes = space.files.get(id);
    return bytes
      ? new Response(bytes.slice())
      : createErrorResponse(404, 'notFound');
  }

  private manageSpace(
    call: string,
    caller: TokenEntry,
    json: { code: string; deviceLabel: string },
  ) {
    const linked = [...this.entriesByToken].filter(
      ([, { space }]) => space === caller.space,
    );
    const now = new Date().toISOString();
    if (call === 'POST /pairing-codes') {
      const code = randomUUID().slice(0, 8).toUpperCase();
      this.spacesByCode.set(code, caller.space);
      caller.deviceLabel = json.deviceLabel;
      return Response.json({ code, expiresAt: now }, { status: 201 });
    }
    if (call === 'POST /pairing-codes/redeem') {
      const space = this.spacesByCode.get(json.code);
      this.spacesByCode.delete(json.code);
      if (!space) {
        return createErrorResponse(404, 'invalidPairingCode');
      }
      Object.assign(caller, { space, deviceLabel: json.deviceLabel });
      return Response.json({ spaceId: space.id });
    }
    if (call === 'GET /space/tokens') {
      const tokens = linked.map(([, { id, deviceLabel }]) => ({
        id,
        deviceLabel,
        linkedAt: now,
        lastSeenAt: now,
        isCurrent: id === caller.id,
      }));
      return Response.json({ tokens });
    }
    linked
      .filter(
        ([, { id }]) =>
          call === 'DELETE /space' || call === `DELETE /space/tokens/${id}`,
      )
      .forEach(([token]) => this.entriesByToken.delete(token));
    return new Response(null, { status: 204 });
  }
}
