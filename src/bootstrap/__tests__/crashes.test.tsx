import { addBreadcrumb, flush, setExtra, setUser } from '@sentry/react-native';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { startCrashReporter } from '@/services/crashReporter';
import { pressButton } from '@/testing/userActions';

import { ErrorBoundary } from '../ErrorBoundary';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

describe('the error boundary', () => {
  const error = new Error('rendering failed');

  function renderFailingScreen() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const crashReporter = { reportError: jest.fn() };
    const FailingScreen = jest.fn((): React.ReactNode => {
      throw error;
    });
    render(
      <ErrorBoundary crashReporter={crashReporter}>
        <FailingScreen />
      </ErrorBoundary>,
    );
    return { crashReporter, FailingScreen };
  }

  it('shows a screen and reports the error', async () => {
    const { crashReporter } = renderFailingScreen();

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(crashReporter.reportError).toHaveBeenCalledWith(error);
  });

  it('renders the app again after Try again', async () => {
    renderFailingScreen().FailingScreen.mockImplementation(() => <Text>Inventories</Text>);

    await pressButton('Try again');

    expect(screen.getByText('Inventories')).toBeOnTheScreen();
  });
});

describe('the crash reporter', () => {
  const sendRequest = jest.fn();
  let crashReporter: ReturnType<typeof startCrashReporter>;

  beforeAll(() => {
    globalThis.fetch = sendRequest;
    crashReporter = startCrashReporter('https://key@sentry.invalid/1', '1.2.3');
  });

  async function reportError(error: Error) {
    crashReporter.reportError(error);
    await flush();
  }

  beforeEach(() => {
    sendRequest.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
  });

  it('sends the error’s type and stack, but no token, address or field value', async () => {
    setUser({ email: 'secret@example.com' });
    setExtra('headers', { Authorization: 'Bearer secret-token' });
    addBreadcrumb({ message: 'searched for secret pump' });

    await reportError(new RangeError('serial number secret-48B0 is invalid'));

    const { body } = sendRequest.mock.lastCall[1];
    expect(body).toMatch(/RangeError.*lineno/);
    expect(body).not.toContain('secret');
  });

  it('drops a report that cannot be sent', async () => {
    sendRequest.mockRejectedValueOnce(new TypeError('Network request failed'));
    await reportError(new SyntaxError('first'));

    await reportError(new EvalError('second'));

    expect(sendRequest.mock.calls.map(([, { body }]) => body)).toEqual([
      expect.stringContaining('SyntaxError'),
      expect.stringContaining('EvalError'),
    ]);
  });
});
