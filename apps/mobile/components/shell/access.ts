export type Access = 'anyone' | 'user' | 'seller' | 'operator';

/** By a path's first segment. Tickets are absent: saved ones must open with no session. */
const sections: Partial<Record<string, Access>> = {
  addresses: 'user',
  checkout: 'user',
  'delete-account': 'user',
  favourites: 'user',
  order: 'user',
  'order-placed': 'user',
  payment: 'user',
  points: 'user',
  profile: 'user',
  refunds: 'user',
  reviews: 'user',
  support: 'user',
  wallet: 'user',
  seller: 'seller',
  operator: 'operator',
};

const beforeSelling = ['/seller', '/seller/apply'];

export interface ScreenRoute {
  name: string;
  params?: object;
}

/** `(shopper)/order/[id]` is `/order/[id]`. */
export function pathOf({ name }: ScreenRoute): string {
  const segments = name.split('/').filter((part) => !part.startsWith('(') && part !== 'index');
  return `/${segments.join('/')}`;
}

/** The address that opens this route again. */
export function linkTo(route: ScreenRoute): string {
  let path = pathOf(route);
  const query: string[] = [];
  for (const [name, value] of Object.entries(route.params ?? {})) {
    if (typeof value !== 'string') continue;
    if (path.includes(`[${name}]`)) path = path.replace(`[${name}]`, encodeURIComponent(value));
    else query.push(`${encodeURIComponent(name)}=${encodeURIComponent(value)}`);
  }
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}

/** This only spares people a screen that cannot work. The server is what refuses. */
export function accessTo(path: string): Access {
  if (beforeSelling.includes(path)) return 'user';
  return sections[path.split('/')[1] ?? ''] ?? 'anyone';
}
