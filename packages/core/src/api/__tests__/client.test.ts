import { createApiClient } from '../client';

it('keeps requests out of the native cookie store', async () => {
  const adapter = jest.fn(async (config) => ({ config, status: 200, headers: {} }));

  await createApiClient({ baseUrl: 'https://api.example.test', adapter }).post('/auth/verify');

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ withCredentials: false }));
});
