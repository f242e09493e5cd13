import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { freePort } from '../support/free-port';
import { startServer } from '../support/server';
import { emptyDatabase, query, Site } from './site';

const site = new Site();
beforeAll(() => site.open());
afterAll(() => site.close());

const oneLine = (words: string) => ({
  code: 1,
  output: expect.stringMatching(new RegExp(`^.*${words}.*$`)),
});

function newFolder(name: string) {
  mkdirSync(join(site.folder, name));
  return join(site.folder, name);
}

describe('the command line', () => {
  it('lists its commands', async () => {
    const output = expect.stringMatching(/serve.*make-operator.*audit-ledgers/s);
    expect(await site.run(['--help'])).toEqual({ code: 0, output });
  });

  it.each([
    [['start'], 'no command "start"'],
    [['audit-ledgers', '--dat'], "Unknown option '--dat'"],
    [['make-operator'], 'PHONE_OR_EMAIL'],
  ])('answers %j in one line', async (args, words) => {
    expect(await site.run(args)).toEqual(oneLine(words));
  });
});

describe('serve', () => {
  it('names everything missing or wrong at once, from .env too, and prints no value', async () => {
    const folder = newFolder('settings');
    const lines = ['SECRET=hunter2', 'PORT=80', 'MAPBOX_TOKEN=sk.hunter2', 'S3_ACCESS_KEY_ID=id'];
    writeFileSync(join(folder, '.env'), [...lines, 'PUBLIC_URL='].join('\n'));
    const { code, output } = await site.run(['serve'], { PORT: 'eighty' }, folder);
    expect(code).toBe(1);
    expect(output.match(/(?<=^ {2})\w+ (is missing|must|or \w+)/gm)).toEqual([
      'DATABASE_URL is missing',
      'PUBLIC_URL is missing',
      'SECRET must',
      'PORT must',
      'MAPBOX_TOKEN must',
      'S3_BUCKET_URL is missing',
      'S3_SECRET_ACCESS_KEY is missing',
      'SMTP_URL or KANNEL_URL',
    ]);
    expect(output).not.toContain('hunter2');
  });

  it('says that the database cannot be reached, without its password', async () => {
    const DATABASE_URL = `postgres://market:hunter2@127.0.0.1:${await freePort()}/market`;
    const result = await site.run(['serve'], { ...site.settings, DATABASE_URL });
    expect(result).toEqual(oneLine('Cannot reach the database'));
    expect(result.output).not.toContain('hunter2');
  });

  it("refuses a sandbox's database, which can still be audited", async () => {
    const DATABASE_URL = await emptyDatabase();
    await (await startServer({ databaseUrl: DATABASE_URL })).stop();
    const env = { ...site.settings, DATABASE_URL };
    expect(await site.run(['serve'], env)).toEqual(oneLine('made in sandbox mode'));
    expect(await site.run(['audit-ledgers'], env)).toMatchObject({ code: 0 });
  });

  it("refuses another program's tables, as the sandbox does, and adds none", async () => {
    const databaseUrl = await emptyDatabase();
    await query(databaseUrl, 'create table invoices (id int)');
    const env = { ...site.settings, DATABASE_URL: databaseUrl };
    expect(await site.run(['serve'], env)).toEqual(oneLine("another program's tables"));
    await expect(startServer({ databaseUrl })).rejects.toThrow("another program's tables");
    const tables = "select tablename from pg_tables where schemaname = 'public'";
    expect(await query(databaseUrl, tables)).toEqual([{ tablename: 'invoices' }]);
  });
});

describe('make-operator', () => {
  it('needs only the database, which the sandbox then refuses', async () => {
    const databaseUrl = await emptyDatabase();
    const env = { DATABASE_URL: databaseUrl };
    expect(await site.run(['make-operator', 'nobody'], env)).toEqual(oneLine('dialling code'));
    expect(await site.run(['make-operator', '+962', '79', '555', '0104'], env)).toEqual({
      code: 0,
      output: '+962795550104 is now an operator.',
    });
    expect(await query(databaseUrl, 'select phone, role from users')).toEqual([
      { phone: '+962795550104', role: 'operator' },
    ]);
    await expect(startServer({ databaseUrl })).rejects.toThrow('made in live mode');
  });
});

describe('audit-ledgers', () => {
  it('passes on sound books, and fails naming each mismatch', async () => {
    const { order } = await site.order(await site.serve());
    expect(await site.run(['audit-ledgers'], site.settings)).toMatchObject({ code: 0 });
    await query(site.databaseUrl, 'update orders set points_earned = 7');
    expect(await site.run(['audit-ledgers'], site.settings)).toEqual({
      code: 1,
      output: expect.stringContaining(order.reference),
    });
  });

  it("reads the sandbox's data folder", async () => {
    const folder = newFolder('sandbox');
    await (await startServer({ data: join(folder, 'data'), databaseUrl: '' })).stop();
    const output = expect.stringMatching(/data add up\.$/);
    expect(await site.run(['audit-ledgers'], {}, folder)).toEqual({ code: 0, output });
  });

  it('makes no database where there is none', async () => {
    const folder = newFolder('empty');
    expect(await site.run(['audit-ledgers', '--data', folder])).toEqual(oneLine('no database'));
    expect(readdirSync(folder)).toEqual([]);
    const env = { DATABASE_URL: await emptyDatabase() };
    expect(await site.run(['audit-ledgers'], env)).toEqual(oneLine('no City Market data'));
  });
});
