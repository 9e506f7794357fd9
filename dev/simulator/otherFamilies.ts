interface OtherFamily {
  transport: 'udp' | 'tcp';
  port: number;
  /** Latin-1 text that a request must start with to be answered. */
  requestPrefix: string;
  /** Latin-1 text. */
  reply: string;
}

/** How otoscopes of unsupported families answer a read-only probe. */
export const OTHER_FAMILIES = {
  bebird: {
    transport: 'udp',
    port: 58090,
    requestPrefix: '\x66\x3a',
    reply: '\x00\x01\x00\x52',
  },
  hnd: {
    transport: 'udp',
    port: 46526,
    requestPrefix: '\x66\x30\x01\x01',
    reply: '{"model":"NE3"}',
  },
  molink: {
    transport: 'udp',
    port: 50000,
    requestPrefix: '\x99\x99\x02\x10',
    reply: '\x99\x99\x02\x10\x00\x00\x00\x00',
  },
  jegoat: {
    transport: 'udp',
    port: 61500,
    requestPrefix: '\x10\x01',
    reply: '{"battery":82}',
  },
  earFairy: {
    transport: 'tcp',
    port: 7070,
    requestPrefix: 'OPTIONS ',
    reply: 'RTSP/1.0 200 OK\r\nCSeq: 1\r\n\r\n',
  },
  tcpBorescope: {
    transport: 'tcp',
    port: 7060,
    requestPrefix: '',
    reply: 'BoundaryS\x00\x00\x00\x00',
  },
} satisfies Record<string, OtherFamily>;

export type FamilyName = 'i4season' | keyof typeof OTHER_FAMILIES;
