import type { ErrorCode } from '@paraphe/schema';
import type { z } from 'zod';
import type { RequestContext } from '../context';

type ParameterNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParameterNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

/** A request or response body that is not JSON. */
export interface FileContent {
  bytes: Buffer;
  contentType: string;
}

/** A response that is written chunk by chunk. */
export interface FileStream {
  chunks: AsyncIterable<Buffer>;
  contentType: string;
  sizeBytes: number;
}

interface RouteRequest<Caller, Path extends string, Query, Body> {
  context: RequestContext;
  caller: Caller;
  /** Every path parameter is a validated, lower-case UUID. */
  params: Record<ParameterNames<Path>, string>;
  query: Query;
  body: Body;
  /** The unparsed body, for a route with `fileContentType`. */
  file: FileContent;
}

/** One endpoint. The Express app and the OpenAPI document are both built from these. */
export interface Route<
  Caller,
  Path extends string = string,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch';
  path: Path;
  summary: string;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The media type to document when the request body is a file. */
  fileContentType?: string;
  /** With 'file', `handle` returns a FileStream. */
  response: z.ZodType<Result> | 'file';
  /** Refusals specific to this route, beyond authentication, validation and notFound. */
  errorCodes?: ErrorCode[];
  /** Throws an ApiError when the caller may not use the route. Runs before validation. */
  authorise?(caller: Caller): void;
  handle(request: RouteRequest<Caller, Path, Query, Body>): Promise<NoInfer<Result>>;
}

type RouteFactory<Caller> = <Path extends string, Query, Body, Result = FileStream>(
  route: Route<Caller, Path, Query, Body, Result>,
) => Route<Caller>;

/** Returns a function that infers a route's parameter types for one kind of caller. */
export function createRouteFactory<Caller>(
  authorise?: (caller: Caller) => void,
): RouteFactory<Caller> {
  return route => ({ authorise, ...route }) as Route<Caller>;
}

/** Defines a route of the `admin` function, whose only caller is the back office. */
export const defineAdminRoute = createRouteFactory<void>();
