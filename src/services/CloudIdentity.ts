export interface CloudIdentity {
  /**
   * Returns the secret of the device's cloud account as URL-safe text,
   * creating it on first use, or `null` when no account is signed in. Rejects
   * when the account cannot be reached.
   */
  getToken(): Promise<string | null>;
}
