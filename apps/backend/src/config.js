import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { emailField } from '@battigia/rules';
import { z } from 'zod';

const builtFolder = (app) => fileURLToPath(new URL(`../../${app}/dist`, import.meta.url));

const address = (protocol, example) =>
  z.string().check(z.url({ protocol, error: `must be an address such as ${example}` }));

const pageAddress = address(/^https?$/, 'https://example.com');

const webAddress = pageAddress.transform((url) => url.replace(/\/+$/, ''));

const commaList = (item) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);

const port = z.coerce.number().int().min(0).max(65535);

const proxyAddress = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be IP addresses or ranges')
  .refine((range) => !range.endsWith('/0'), 'must not trust every address');

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(4000),
  TRUSTED_PROXIES: commaList(proxyAddress),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  PUBLIC_URL: webAddress,
  APP_URL: webAddress.optional(),
  WEB_APP_DIR: z.string().default(builtFolder('mobile')),
  OFFICE_URL: webAddress.optional(),
  OFFICE_DIR: z.string().default(builtFolder('backoffice')),
  CORS_ORIGINS: commaList(webAddress),
  APP_SECRET: z.string().min(32, 'must be at least 32 characters'),
  OPERATOR_EMAILS: commaList(emailField),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  SMS_ADDRESS_TEMPLATE: z
    .string()
    .regex(/\{number\}.*@/, 'must be such as {number}@sms.example')
    .optional(),
  TERMS_URL: pageAddress.optional(),
  PRIVACY_URL: pageAddress.optional(),
  HELP_URL: pageAddress.optional(),
  MAP_TILES_URL: pageAddress.optional(),
  MAP_TILES_CREDIT: z.string().optional(),
  GATEWAY_URL: webAddress,
  GATEWAY_PAGE_URL: webAddress.optional(),
  GATEWAY_API_KEY: z.string(),
  GATEWAY_MERCHANT_ID: z.string(),
  GATEWAY_WEBHOOK_KEY: z.string(),
  GORUSH_URL: webAddress.optional(),
  IOS_BUNDLE_ID: z.string().default('it.battigia.app'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export class SettingsError extends Error {
  constructor(problems) {
    super(['These settings need attention (see .env.example):', ...problems].join('\n  '));
  }
}

function parseSettings(env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { data, error } = settingsSchema.safeParse(given, {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!error) return data;

  throw new SettingsError(error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`));
}

export function readConfig(env) {
  const settings = parseSettings(env);
  const appUrl = settings.APP_URL ?? `${settings.PUBLIC_URL}/app`;
  const officeUrl = settings.OFFICE_URL ?? `${settings.PUBLIC_URL}/office`;
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    trustedProxies: settings.TRUSTED_PROXIES,
    metricsHost: settings.METRICS_HOST,
    metricsPort: settings.METRICS_PORT,
    publicUrl: settings.PUBLIC_URL,
    appUrl,
    webAppDir: resolve(settings.WEB_APP_DIR),
    officeUrl,
    officeDir: resolve(settings.OFFICE_DIR),
    corsOrigins: [appUrl, officeUrl, ...settings.CORS_ORIGINS].map((url) => new URL(url).origin),
    appSecret: settings.APP_SECRET,
    operatorEmails: settings.OPERATOR_EMAILS,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    smsAddressTemplate: settings.SMS_ADDRESS_TEMPLATE,
    termsUrl: settings.TERMS_URL,
    privacyUrl: settings.PRIVACY_URL,
    helpUrl: settings.HELP_URL,
    mapTilesUrl: settings.MAP_TILES_URL,
    mapTilesCredit: settings.MAP_TILES_CREDIT,
    gatewayUrl: settings.GATEWAY_URL,
    cardPageUrl: settings.GATEWAY_PAGE_URL ?? settings.GATEWAY_URL,
    gatewayApiKey: settings.GATEWAY_API_KEY,
    gatewayMerchantId: settings.GATEWAY_MERCHANT_ID,
    gatewayWebhookKey: settings.GATEWAY_WEBHOOK_KEY,
    gorushUrl: settings.GORUSH_URL,
    iosBundleId: settings.IOS_BUNDLE_ID,
    logLevel: settings.LOG_LEVEL,
  };
}
