import type { z } from 'zod';

/** Who may call a route. `seller` is anyone who has applied, whatever the decision so far. */
export type Access = 'public' | 'user' | 'seller' | 'operator';

export interface RouteSpec {
  access: Access;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** The route takes one multipart file, in the field `file`. */
  upload?: true;
  /** Left out by routes that answer with a file, a page or a redirect. */
  reply?: z.ZodType;
}

/** Routes keyed by method and path under `/api`, such as `GET /products/:id`. */
export type Contract = Record<
  `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  RouteSpec
>;

/** A schema's value as JSON carries it, which is how the app sees it: times are strings. */
export type Wire<Schema> = z.input<Schema>;

/** A schema's value as the server holds it: times are dates and defaults are filled in. */
export type Held<Schema> = z.output<Schema>;
