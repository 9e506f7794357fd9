/** The address of Otolog's server and the transport for its JSON calls. */
export interface SyncServer {
  /** Has no trailing slash. */
  readonly baseUrl: string;
  fetch(request: Request): Promise<Response>;
}
