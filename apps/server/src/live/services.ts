import { resolve } from 'node:path';
import { chargily } from '../platform/cards/chargily';
import { payTabs } from '../platform/cards/paytabs';
import type { Context } from '../platform/context';
import type { FileStore } from '../platform/files/file-store';
import { folderStore } from '../platform/files/folder-store';
import { s3Store } from '../platform/files/s3-store';
import { kannelSender } from '../platform/messaging/kannel';
import type { Messenger } from '../platform/messaging/messenger';
import { smtpSender } from '../platform/messaging/smtp';
import type { LiveSettings } from './settings';

export function liveFiles({ s3, FILES_DIR }: LiveSettings): FileStore {
  if (!s3) return folderStore(resolve(FILES_DIR));
  return s3Store({
    bucketUrl: s3.S3_BUCKET_URL,
    region: s3.S3_REGION,
    accessKeyId: s3.S3_ACCESS_KEY_ID,
    secretAccessKey: s3.S3_SECRET_ACCESS_KEY,
  });
}

export function liveMessenger({ smtp, kannel }: LiveSettings): Messenger {
  return {
    email: smtp && smtpSender(smtp.SMTP_URL, smtp.SMTP_FROM),
    phone:
      kannel &&
      kannelSender({
        url: kannel.KANNEL_URL,
        username: kannel.KANNEL_USERNAME,
        password: kannel.KANNEL_PASSWORD,
        from: kannel.KANNEL_FROM,
      }),
  };
}

export function liveCardProviders(settings: LiveSettings): Context['cardProviders'] {
  const { payTabsJordan: jordan, payTabsEgypt: egypt, chargily: algeria } = settings;
  const providers: Context['cardProviders'] = {};
  if (jordan) {
    const { PAYTABS_JO_PROFILE_ID: profileId, PAYTABS_JO_SERVER_KEY: serverKey } = jordan;
    providers.JO = payTabs({ country: 'JO', profileId, serverKey });
  }
  if (egypt) {
    const { PAYTABS_EG_PROFILE_ID: profileId, PAYTABS_EG_SERVER_KEY: serverKey } = egypt;
    providers.EG = payTabs({ country: 'EG', profileId, serverKey });
  }
  if (algeria) {
    const { CHARGILY_SECRET_KEY: secretKey, CHARGILY_URL: baseUrl } = algeria;
    providers.DZ = chargily({ secretKey, baseUrl });
  }
  return providers;
}
