import { ApiError } from '../../api/apiError';
import { describeError } from '../describeError';
import { StorageError } from '../storageError';

it.each([
  ['no response', new ApiError('Network Error', null), 'No connection'],
  ['a known code', new ApiError('PUT', 402, { code: 'limit_reached' }), 'Inventory limit reached'],
  ['an unknown code', new ApiError('PUT', 403, { code: 'added_later' }), 'No permission'],
  ['a server error', new ApiError('PUT', 502), 'The server had a problem'],
  ['a failed storage write', new StorageError('write', 'SQLITE_FULL'), 'Not saved'],
  ['any other error', new TypeError('x is undefined'), 'Something went wrong'],
])('describes %s in the user’s words', (_description, error, expectedTitle) => {
  expect(describeError(error).title).toBe(expectedTitle);
});
