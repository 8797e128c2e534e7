import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import * as v from 'valibot';

import { SERVER_URL } from '../../../test/fakeDevice/FakeDevice';
import { ConnectionError } from './ApiError';
import { sendRequest } from './request';

function receiveResponse(status: number, body?: unknown, schema?: v.GenericSchema) {
  const httpClient = axios.create();
  new MockAdapter(httpClient).onGet(`${SERVER_URL}/resource`).reply(status, body);
  return sendRequest(
    { httpClient, serverUrl: SERVER_URL },
    { method: 'GET', url: '/resource', schema },
  );
}

describe('sendRequest', () => {
  it('returns a JSON body', async () => {
    await expect(receiveResponse(200, { count: 1 })).resolves.toEqual({ count: 1 });
  });

  it('accepts a 204 without a body', async () => {
    await expect(receiveResponse(204)).resolves.toBeUndefined();
  });

  it("rejects with the status and code of the API's error", async () => {
    await expect(
      receiveResponse(422, { code: 'validation_error', message: 'email' }),
    ).rejects.toMatchObject({
      status: 422,
      code: 'validation_error',
    });
  });

  it.each([
    { status: 200, body: '<html></html>' },
    { status: 200, body: '' },
    { status: 302, body: {} },
    { status: 401, body: '<html></html>' },
    { status: 403, body: { error: 'Blocked by proxy' } },
  ])('treats status $status with body $body as a connection failure', async ({ status, body }) => {
    await expect(receiveResponse(status, body)).rejects.toThrow(ConnectionError);
  });

  it('treats JSON that fails the schema as a connection failure', async () => {
    await expect(
      receiveResponse(200, { captive: true }, v.object({ count: v.number() })),
    ).rejects.toThrow(ConnectionError);
  });
});
