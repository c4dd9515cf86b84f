import { parseApiUrl } from '../apiUrl';

it('removes the trailing slash of an https address', () => {
  expect(parseApiUrl('https://assets.example.com/')).toBe('https://assets.example.com');
});

it.each(['http://assets.example.com', 'assets.example.com', 'https://', undefined])(
  'rejects the address %s',
  (apiUrl) => {
    expect(() => parseApiUrl(apiUrl)).toThrow('API_URL must be an https URL');
  },
);
