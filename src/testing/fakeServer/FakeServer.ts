import type { LiveSocket } from '@platemark/core/api/live';
import type { Collection } from '@platemark/core/api/records';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { randomUUID } from 'node:crypto';

import type { NetworkTransports } from '@/services/dependencies';

import { buildSession } from '../builders';
import { FakeDatabase, ProblemResponse } from './FakeDatabase';
import { createAnalysis, deleteRecord, putRecord, restoreRecord } from './writes';

export interface FakeRequest {
  /** Method and path, such as `PUT /assets/<id>`. */
  route: string;
  params: any;
  body: any;
  token?: string;
  idempotencyKey?: string;
}

/**
 * Returns the response body, or throws a `ProblemResponse`. Any other error drops the connection.
 * `forward` runs the usual handler.
 */
export type RequestHandler = (request: FakeRequest, forward: () => Promise<unknown>) => unknown;

/** A response body that is not JSON. */
export class HtmlResponse {
  constructor(readonly status: number) {}
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    route: `${config.method!.toUpperCase()} ${config.url}`,
    params: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
    idempotencyKey: config.headers.get('Idempotency-Key')?.toString(),
  };
}

/** An in-memory API for one workspace, which replaces the app's HTTP and WebSocket transports. */
export class FakeServer extends FakeDatabase {
  readonly network: NetworkTransports = {
    adapter: (config) => this.answerRequest(config),
    createSocket: () => this.createSocket(),
  };
  private readonly requests: FakeRequest[] = [];
  private readonly responsesByIdempotencyKey = new Map<string, { body: string; data: unknown }>();
  private interceptors: { pattern: RegExp; handler: RequestHandler }[] = [];

  /** Handles the routes that match `pattern` until the returned function is called. */
  interceptRequests(pattern: RegExp, handler: RequestHandler) {
    const interceptor = { pattern, handler };
    this.interceptors = [interceptor, ...this.interceptors];
    return () => {
      this.interceptors = this.interceptors.filter((each) => each !== interceptor);
    };
  }

  listRequests(pattern: RegExp) {
    return this.requests.filter(({ route }) => pattern.test(route));
  }

  private async answerRequest(config: InternalAxiosRequestConfig) {
    const request = parseRequest(config);
    this.requests.push(request);
    const handlers = this.interceptors
      .filter(({ pattern }) => pattern.test(request.route))
      .map(({ handler }) => handler);
    const runHandler = async (index: number): Promise<unknown> =>
      handlers[index]
        ? handlers[index](request, () => runHandler(index + 1))
        : this.handleIdempotently(request);

    const result = await runHandler(0).catch((error) => {
      if (error instanceof ProblemResponse) return error;
      throw new AxiosError(error.message, AxiosError.ERR_NETWORK, config);
    });
    const response = { ...this.serializeResult(result), statusText: '', config };
    if (response.status < 400) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  private serializeResult(result: unknown) {
    if (result instanceof HtmlResponse) {
      return { status: result.status, headers: { 'content-type': 'text/html' }, data: '<html>' };
    }
    if (result instanceof ProblemResponse) {
      const { status, code, message, properties } = result;
      const data = JSON.stringify({ status, code, title: message, detail: message, ...properties });
      return { status, headers: { 'content-type': 'application/problem+json' }, data };
    }
    const data = JSON.stringify(result);
    return { status: 200, headers: { 'content-type': 'application/json' }, data };
  }

  private handleIdempotently(request: FakeRequest) {
    const { idempotencyKey } = request;
    if (!idempotencyKey) return this.handleRequest(request);
    const body = JSON.stringify([request.route, request.params, request.body]);
    const stored = this.responsesByIdempotencyKey.get(idempotencyKey) ?? {
      body,
      data: this.handleRequest(request),
    };
    if (stored.body !== body) throw new ProblemResponse(422, 'idempotency_key_reused');
    this.responsesByIdempotencyKey.set(idempotencyKey, stored);
    return stored.data;
  }

  private handleRequest({ route, params, body }: FakeRequest) {
    const [method, resource = '', id = '', action] = route.split(/ ?\//);
    if (resource === 'health') return {};
    if (resource === 'auth') return this.handleAuthRequest(id, body);
    if (this.currentMember.status === 'revoked')
      throw new ProblemResponse(403, 'membership_revoked');
    if (resource === 'sync') return this.getSyncPage(params);
    if (resource === 'photos') return this.storePhoto();

    const collection = resource.replace(/-./g, (match) => match[1]!.toUpperCase()) as Collection;
    if (action === 'analyses') return createAnalysis(this, id, body.id);
    if (action === 'restore') return restoreRecord(this, collection, id);
    if (method === 'PUT') return putRecord(this, collection, { ...body, id });
    if (method === 'DELETE') return deleteRecord(this, collection, { id, ...params, ...body });
    const record = method === 'GET' && !action && this.getRecord(collection, id);
    if (record) return record;
    throw new ProblemResponse(404, 'not_found');
  }

  private handleAuthRequest(action: string, body?: { email?: string; workspaceId?: string }) {
    const session = buildSession({ workspaceId: body?.workspaceId ?? this.workspace.id });
    if (action !== 'session') return { ...session, email: body?.email ?? session.email };
    const { id: workspaceId, name: workspaceName } = this.workspace;
    const memberships = [{ workspaceId, workspaceName, role: this.currentMember.role }];
    return { ...session, memberships, invitations: [] };
  }

  private storePhoto() {
    const storageKey = randomUUID();
    this.storageKeys.add(storageKey);
    return { storageKey, width: 1600, height: 1200 };
  }

  private createSocket(): LiveSocket {
    const sendNotice = () =>
      socket.onmessage?.call(socket as WebSocket, { data: '{"type":"change"}' } as MessageEvent);
    const socket: LiveSocket = {
      onopen: null,
      onmessage: null,
      onerror: null,
      onclose: null,
      send: () => {},
      close: () => this.changeListeners.delete(sendNotice),
    };
    this.changeListeners.add(sendNotice);
    return socket;
  }
}
