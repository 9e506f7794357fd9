import type { OtoscopeEndpoint } from '../../src/services/WifiNetwork';
import type { SimulatorSettings } from '../simulator/simulatorSettings';

/** Calls from the browser, sent as JSON text. Bytes are arrays of numbers. */
export interface RelayMethods {
  getEndpoint(): Promise<OtoscopeEndpoint>;
  /** Returns the bound port. */
  openSocket(socketId: number, localPort: number): Promise<number>;
  sendDatagram(
    socketId: number,
    bytes: number[],
    host: string,
    port: number,
  ): Promise<void>;
  closeSocket(socketId: number): Promise<void>;
  probeTcp(
    request: number[],
    host: string,
    port: number,
    timeoutMs: number,
  ): Promise<number[]>;
  configureSimulator(
    changes: Partial<SimulatorSettings>,
  ): Promise<SimulatorSettings>;
  pressButton(): Promise<void>;
}

export interface RelayRequest {
  requestId: number;
  method: keyof RelayMethods;
  parameters: unknown[];
}

export interface RelayResponse {
  requestId: number;
  result?: unknown;
  errorMessage?: string;
}

/** One read of one socket, sent to the browser as a binary message. */
export interface DatagramBatch {
  socketId: number;
  datagrams: Uint8Array[];
}

const FIELD_SIZE = 4;

/** Layout: the socket id, then each datagram's length and bytes. */
export function encodeBatch({
  socketId,
  datagrams,
}: DatagramBatch): Uint8Array {
  const message = new Uint8Array(
    datagrams.reduce(
      (sum, bytes) => sum + FIELD_SIZE + bytes.length,
      FIELD_SIZE,
    ),
  );
  const view = new DataView(message.buffer);
  view.setUint32(0, socketId);
  let offset = FIELD_SIZE;
  for (const bytes of datagrams) {
    view.setUint32(offset, bytes.length);
    message.set(bytes, offset + FIELD_SIZE);
    offset += FIELD_SIZE + bytes.length;
  }
  return message;
}

export function decodeBatch(message: ArrayBuffer): DatagramBatch {
  const view = new DataView(message);
  const datagrams: Uint8Array[] = [];
  let offset = FIELD_SIZE;
  while (offset < message.byteLength) {
    const length = view.getUint32(offset);
    datagrams.push(new Uint8Array(message, offset + FIELD_SIZE, length));
    offset += FIELD_SIZE + length;
  }
  return { socketId: view.getUint32(0), datagrams };
}
