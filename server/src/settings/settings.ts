/** Everything that the operator decides. `.env.example` describes each setting. */
export abstract class Settings {
  databaseUrl: string;
  poolSize: number;
  queryTimeoutMs: number;
  host: string;
  port: number;
  publicUrl: string;
  tls: { cert: Buffer; key: Buffer } | null;
  tlsProxies: string[];
  corsOrigins: string[];
  logLevel: string;
  codeSecret: string;
  smtp: { url: string; requireTLS: boolean };
  mailFrom: string;
  geodataDir: string;
  payments: {
    url: string;
    publicUrl: string;
    secretKey: string;
    publishableKey: string;
    webhookKey: string;
  };
  gorush: { url: string; topic: string } | null;
}
