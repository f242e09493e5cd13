import { beforeAll, describe, expect, it } from 'vitest';
import { useServer } from '../support/server';
import { Market, titlesOf } from './market';

const server = useServer();
const market = new Market(server);

const iphone = 'آيفون 15 برو';
const galaxy = 'Samsung Galaxy A15 128GB';
const otherGalaxy = 'Samsung Galaxy A 16, 64 GB';
const earphones = 'سماعة لاسلكية';
const coffee = 'القَهْوَة العربيـــة';
const cream = 'Crème L’Oréal 50% (été)';
const sweets = 'حلوى بالشوكولاتة';
const router = 'Wi-Fi router';

beforeAll(async () => {
  const store = await market.open({ name: 'متجر الأمل Électro' });
  await market.stock(
    [
      { title: 'Honey', category: 'groceries' },
      { title: 'Honey jar', category: 'groceries' },
      { title: 'Raw honey', category: 'groceries' },
      { title: 'Honeycomb', category: 'groceries' },
      { title: 'Tea', description: 'Good with honey', category: 'groceries' },
      { title: iphone, subcategory: 'phones' },
      { title: galaxy, subcategory: 'phones' },
      { title: otherGalaxy, subcategory: 'phones', condition: 'used' },
      { title: earphones, subcategory: 'audio' },
      { title: router },
      { title: 'Concor 2.5 mg', category: 'pharmacy' },
      { title: 'Concor 5 mg', category: 'pharmacy' },
      { title: coffee, category: 'groceries' },
      { title: sweets, category: 'groceries' },
      { title: cream, category: 'beauty' },
    ],
    store,
  );
});

describe('search', () => {
  it.each([
    ['ايفون', [iphone]],
    ['الأيفون ١٥', [iphone]],
    ['ايفون15', [iphone]],
    ['قهوه عربيه', [coffee]],
    ['حلوي', [sweets]],
    ['الشوكولاته', [sweets]],
    ['السماعه', [earphones]],
    ['سماعات لاسلكي', [earphones]],
    ['sams GAL', [galaxy, otherGalaxy]],
    ['creme loreal ete', [cream]],
    ['oreal', [cream]],
    ['A15', [galaxy]],
    ['a16', [otherGalaxy]],
    ['128 gb', [galaxy]],
    ['64GB', [otherGalaxy]],
    ['concor 5', ['Concor 5 mg']],
    ['concor ٢٫٥mg', ['Concor 2.5 mg']],
    ['wifi', [router]],
    ['phones', [iphone, galaxy, otherGalaxy]],
    ['موبايل samsung', [galaxy, otherGalaxy]],
    ['الجمال', [cream]],
    ['50% (été)', [cream]],
    ['!router:* &', [router]],
    ["'router' | \\", [router]],
  ])('%s finds %j as typed', async (q, titles) => {
    const page = await market.list({ q });
    expect(titlesOf(page.items).sort()).toEqual([...titles].sort());
    expect(page.correctedQuery).toBeUndefined();
  });

  it.each([
    ['samsng', 'samsung', 2],
    ['samsuung', 'samsung', 2],
    ['samsong a15', 'samsung a15', 1],
    ['smasung galxy', 'samsung galaxy', 2],
    ['ايفزن', 'ايفون', 1],
    ['الشوكلاتة', 'شوكولاته', 1],
    ['phnes', 'phones', 3],
  ])('corrects %s to %s', async (q, correctedQuery, total) => {
    const page = await market.listAll({ q, limit: 1 });
    expect(page).toMatchObject({ correctedQuery, total });
    expect(page.items).toHaveLength(total);
  });

  it.each(['A17', 'smsng', '%', '_', '*', '😀', 'honey OR router', '#phones router'])(
    '%s finds nothing',
    async (q) => {
      expect(await market.list({ q })).toMatchObject({ items: [], total: 0 });
    },
  );

  it('ranks the exact title first and a mention in the description last', async () => {
    const { items } = await market.listAll({ q: 'HONEY', limit: 2 });
    expect(titlesOf(items)).toEqual(['Honey', 'Honey jar', 'Raw honey', 'Honeycomb', 'Tea']);
  });

  it('blames the filter, not the spelling, when the words match', async () => {
    const page = await market.list({ q: 'samsung', condition: 'refurbished' });
    expect(page.correctedQuery).toBeUndefined();
    expect(page.facets?.condition).toEqual({ new: 1, used: 1 });
    expect(page.waysOut).toEqual([{ drop: 'condition', count: 2 }]);
  });
});

describe('suggestions', () => {
  const suggest = (q: string) => server.call('GET /suggestions', { query: { country: 'JO', q } });

  it('offers titles while a word is half typed, or has a slip', async () => {
    expect(titlesOf((await suggest('honey j')).products)).toEqual(['Honey jar']);
    expect(titlesOf((await suggest('الاي')).products)).toEqual([iphone]);
    expect(titlesOf((await suggest('ruoter')).products)).toEqual([router]);
  });

  it('offers the shelves that have something on them', async () => {
    const phones = [{ category: 'electronics', subcategory: 'phones', count: 3 }];
    expect((await suggest('pho')).categories).toEqual(phones);
    expect((await suggest('هوا')).categories).toEqual(phones);
  });

  it('offers stores however their name is spelt', async () => {
    for (const q of ['امل', 'electr']) expect((await suggest(q)).stores).toHaveLength(1);
    expect(await suggest('%')).toEqual({ products: [], categories: [], stores: [] });
  });
});
