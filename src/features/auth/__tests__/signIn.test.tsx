import { screen } from '@testing-library/react-native';

import { WORKSPACE_ID } from '@/testing/builders';
import { ProblemResponse } from '@/testing/fakeServer/FakeDatabase';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { fillField, pressButton } from '@/testing/userActions';

const EMAIL = 'user@example.com';

const invitation = {
  workspaceId: WORKSPACE_ID,
  workspaceName: 'Northgate',
  inviterEmail: 'inviter@example.com',
  role: 'viewer',
};

function renderSignIn() {
  return renderApp({ routes: ['sign-in'], isSignedIn: false });
}

async function submitEmail(email = EMAIL) {
  await fillField('E-mail', email);
  await pressButton('Send code');
}

async function submitCode(code = '123456') {
  await fillField('6-digit code', code);
  await advanceTime();
}

async function verifyNewUser(invitations) {
  const app = await renderSignIn();
  app.server.interceptRequests(/verify/, ({ body }, forward) => {
    if (body.workspaceName || body.workspaceId) return forward();
    throw new ProblemResponse(422, 'workspace_name_required', { invitations });
  });
  await submitEmail();
  await submitCode();
  return app;
}

async function submitWrongCode() {
  const app = await renderSignIn();
  app.server.interceptRequests(/verify/, () =>
    Promise.reject(new ProblemResponse(422, 'invalid_code')),
  );
  await submitEmail();
  await submitCode('111111');
}

it('requests no code for an incomplete address', async () => {
  const { server } = await renderSignIn();

  await submitEmail('user@');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an address like/);
  expect(server.listRequests(/auth/)).toEqual([]);
});

it('removes the space that autocomplete adds to an address', async () => {
  const { server } = await renderSignIn();

  await submitEmail(`${EMAIL} `);

  expect(server.listRequests(/auth\/code/)).toMatchObject([{ body: { email: EMAIL } }]);
});

it('keeps the address when the server is unreachable', async () => {
  const { server } = await renderSignIn();
  server.interceptRequests(/auth/, () => Promise.reject(new Error('offline')));

  await submitEmail();

  expect(screen.getByRole('alert')).toHaveTextContent(/No connection/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
});

it('signs in as soon as a pasted code has six digits', async () => {
  const app = await renderSignIn();
  await submitEmail();

  await submitCode('123 456');

  expect(app.getPathname()).toBe('/');
});

it('explains a wrong code', async () => {
  await submitWrongCode();

  expect(screen.getByRole('alert')).toHaveTextContent(/That code isn’t right/);
});

it('starts a new code with the digit typed after a wrong one', async () => {
  await submitWrongCode();

  await fillField('6-digit code', '1111112');

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('2');
});

it('sends a new code after 30 seconds', async () => {
  const { server } = await renderSignIn();
  await submitEmail();
  await advanceTime(30_000);

  await pressButton('Send a new code');

  expect(server.listRequests(/auth\/code/)).toHaveLength(2);
});

it('creates the workspace of a new user with the code already entered', async () => {
  const { server } = await verifyNewUser([]);
  await fillField('Workspace name', 'Harbour Maintenance');

  await pressButton('Create workspace');

  expect(server.listRequests(/verify/).at(-1).body).toEqual({
    email: EMAIL,
    code: '123456',
    workspaceName: 'Harbour Maintenance',
  });
});

it('names the inviter and the permission of an invitation', async () => {
  await verifyNewUser([invitation]);

  expect(screen.getByText('inviter@example.com invited you to view assets.')).toBeOnTheScreen();
});

it('joins the workspace of an accepted invitation', async () => {
  const { server } = await verifyNewUser([invitation]);

  await pressButton('Accept invitation to Northgate');

  expect(server.listRequests(/verify/).at(-1).body.workspaceId).toBe(WORKSPACE_ID);
});

it('opens a label link after the sign-in that it required', async () => {
  const app = await renderApp({ url: '/q/label-token', routes: ['sign-in'], isSignedIn: false });
  await submitEmail();

  await submitCode();

  expect(app.getPathname()).toBe('/q/label-token');
});
