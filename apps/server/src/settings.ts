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
  /** How many proxies stand in front, and so which forwarded address to believe. */
  proxyHops: number;
}
