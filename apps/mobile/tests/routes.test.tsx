import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { accessTo, linkTo, pathOf } from '@/components/shell/access';
import { commonMessages } from '@/i18n/messages/common';
import { openApp, routesFolder, shopper } from './support/render';

const id = '0198c0de-0000-7000-8000-0000000000aa';
const staff = { ...shopper, role: 'operator', sellerId: id } as const;

const routes = readdirSync(routesFolder, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => ({ name: file.replace(/\.tsx$/, '') }));

test.each(routes)(
  '$name draws in Arabic with the server out of reach',
  async ({ name }) => {
    const params = name.includes('[orderId]') ? { orderId: id } : name.includes('[id]') && { id };
    await openApp(linkTo({ name, params: params || {} }), {
      language: 'ar',
      user: staff,
      welcomed: false,
    });

    expect(screen.queryByText(commonMessages.crashHint.ar)).toBeNull();
    expect(screen.getAllByText(/[ء-ي]/).length).toBeGreaterThan(0);
  },
  120_000,
);

test('only the screens meant for guests are open to them', () => {
  const open = routes.map(pathOf).filter((path) => accessTo(path) === 'anyone');

  expect(open.sort()).toEqual([
    '/',
    '/+not-found',
    '/account',
    '/cart',
    '/categories',
    '/category/[id]',
    '/deals',
    '/event/[id]',
    '/events',
    '/orders',
    '/product/[id]',
    '/search',
    '/sellers',
    '/sellers/[id]',
    '/service/[id]',
    '/services',
    '/sign-in',
    '/ticket/[orderId]',
    '/tickets',
    '/welcome',
  ]);
});
