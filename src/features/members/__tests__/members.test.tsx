import { screen } from '@testing-library/react-native';

import { buildInventory, buildMember, INVENTORY_ID } from '@/testing/builders';
import { ProblemResponse } from '@/testing/fakeServer/FakeDatabase';
import { renderApp, type RenderAppOptions } from '@/testing/renderApp';
import { chooseOption, fillField, pressButton, toggleCheckbox } from '@/testing/userActions';

const ROUTES = ['settings/members/index', 'settings/members/new', 'settings/members/[id]'];
const GUEST_EMAIL = 'guest@example.com';

function renderMembers(options: RenderAppOptions = {}) {
  return renderApp({ url: '/settings/members', routes: ROUTES, ...options });
}

async function startInvitation() {
  await pressButton('Invite member');
  await fillField('E-mail', GUEST_EMAIL);
}

describe('inviting', () => {
  it('lists the new member as invited', async () => {
    await renderMembers();
    await startInvitation();
    await chooseOption(/Editor/);

    await pressButton('Send invitation');

    expect(await screen.findByText('Editor · All inventories')).toBeOnTheScreen();
    expect(screen.getByText('Invited')).toBeOnTheScreen();
  });

  it('defaults to the inventory that the screen was opened from', async () => {
    const { server } = await renderMembers({
      url: `/settings/members?inventoryId=${INVENTORY_ID}`,
    });
    await startInvitation();

    await pressButton('Send invitation');

    expect(server.listRequests(/^PUT/)).toMatchObject([
      { body: { role: 'viewer', inventoryIds: [INVENTORY_ID] } },
    ]);
  });

  it('requires an inventory when access is restricted', async () => {
    await renderMembers();
    await startInvitation();
    await chooseOption(/Only those I choose/);

    await pressButton('Send invitation');

    expect(await screen.findByText('Choose at least one inventory.')).toBeOnTheScreen();
  });

  it('keeps the address when the server refuses it', async () => {
    const { server } = await renderMembers();
    server.interceptRequests(/^PUT/, () =>
      Promise.reject(new ProblemResponse(422, 'member_exists')),
    );
    await startInvitation();

    await pressButton('Send invitation');

    expect(await screen.findByText(/Already a member/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(GUEST_EMAIL);
  });

  it('is disabled offline', async () => {
    await renderMembers({ isOnline: false });

    expect(screen.getByRole('button', { name: 'Invite member' })).toBeDisabled();
  });

  it('is replaced by an explanation on the free plan', async () => {
    await renderMembers({ workspace: { plan: 'free' } });

    expect(screen.getByText('Collaboration needs the Pro plan')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Invite member' })).toBeNull();
  });
});

describe('the menu of a member', () => {
  it('changes their role and inventories', async () => {
    const inventories = [buildInventory(), buildInventory({ id: 'office', name: 'Head office' })];
    await renderMembers({ inventories, members: [buildMember({ email: GUEST_EMAIL })] });
    await pressButton(/guest@/);
    await pressButton('Change access');
    await chooseOption(/Viewer/);
    await chooseOption(/Only those I choose/);
    await toggleCheckbox('Head office');

    await pressButton('Save');

    expect(await screen.findByText('Viewer · Head office')).toBeOnTheScreen();
  });

  it('resends an open invitation', async () => {
    const member = buildMember({ email: GUEST_EMAIL, status: 'invited' });
    const { server } = await renderMembers({ members: [member] });
    server.interceptRequests(/resend$/, () => member);
    await pressButton(/guest@/);

    await pressButton('Resend invitation');

    expect(await screen.findByText(`Invitation sent to ${GUEST_EMAIL}.`)).toBeOnTheScreen();
  });

  it('revokes their access after a confirmation', async () => {
    await renderMembers({ members: [buildMember({ email: GUEST_EMAIL })] });
    await pressButton(/guest@/);
    await pressButton('Revoke access');

    await pressButton('Revoke access');

    expect(await screen.findByText('Access revoked.')).toBeOnTheScreen();
    expect(screen.queryByText(GUEST_EMAIL)).toBeNull();
  });
});
