export interface Settings {
  port: number;
  host: string;
  /** The address that people use, without a trailing slash. Null when only loopback reaches us. */
  publicUrl: string | null;
  dataDir: string;
  databaseUrl: string | null;
  smtpUrl: string | null;
  mailFrom: string;
  /** Null turns online place search off. */
  photonUrl: string | null;
  /** Addresses or ranges of the proxies whose forwarded headers are believed. */
  trustedProxies: string[];
}
