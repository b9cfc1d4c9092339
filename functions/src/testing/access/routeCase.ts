import type { AccessFixture } from './createAccessFixture';

interface CaseRequest {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

interface RouteCase {
  isApproverOnly?: boolean;
  /**
   * Builds a request from the caller's own fixture that refers to the ids in `target`. It must
   * succeed when both are the same. A case that refers to no id declares only one parameter.
   */
  buildRequest?(own: AccessFixture, target: AccessFixture): CaseRequest | Promise<CaseRequest>;
  /** Brings the fixture to the state in which the request succeeds. */
  prepareState?(own: AccessFixture): Promise<unknown>;
  /** The response to someone else's ids, when it is not 404 notFound. */
  expectedForeignResponse?: object;
}

/** Keyed by `<METHOD> <path>`. */
export type RouteCases = Record<string, RouteCase>;
