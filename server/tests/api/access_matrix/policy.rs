use crate::support::{Role, StatusCode};

#[derive(Clone, Copy, Debug)]
pub enum Caller {
    SignedOut,
    /// The owner of another workspace.
    OtherWorkspace,
    Revoked,
    /// A member without access to the inventory of the `Case`.
    Restricted(Role),
    Member(Role),
}

/// What an operation acts on, with the lowest role that may call it.
#[derive(Clone, Copy)]
pub enum Policy {
    Public,
    /// The caller's own user or session.
    SignedIn,
    /// The caller's membership of the workspace of the `Case`.
    Membership,
    /// Whichever workspace the caller's token names.
    OwnWorkspace(Role),
    /// A record in the workspace of the `Case` that belongs to no inventory.
    WorkspaceRecord(Role),
    /// The inventory of the `Case`, or a record in it.
    InventoryRecord(Role),
}

impl Policy {
    pub fn is_expected_status(self, caller: Caller, status: StatusCode) -> bool {
        match self.list_refusals(caller).as_slice() {
            [] => status.is_success(),
            refusals => refusals.contains(&status),
        }
    }

    /// Returns one status for each reason to refuse `caller`. The server may check them in any order.
    fn list_refusals(self, caller: Caller) -> Vec<StatusCode> {
        match (self, caller) {
            (Self::Public, _) => vec![],
            (_, Caller::SignedOut) => vec![StatusCode::UNAUTHORIZED],
            (Self::SignedIn, _) | (Self::OwnWorkspace(_), Caller::OtherWorkspace) => vec![],
            (_, Caller::OtherWorkspace) | (Self::Membership, Caller::Revoked) => {
                vec![StatusCode::NOT_FOUND]
            }
            (_, Caller::Revoked) => vec![StatusCode::FORBIDDEN],
            (Self::InventoryRecord(_), Caller::Restricted(role)) => {
                [vec![StatusCode::NOT_FOUND], self.list_role_refusals(role)].concat()
            }
            (_, Caller::Restricted(role) | Caller::Member(role)) => self.list_role_refusals(role),
        }
    }

    fn list_role_refusals(self, role: Role) -> Vec<StatusCode> {
        match self {
            Self::OwnWorkspace(minimum)
            | Self::WorkspaceRecord(minimum)
            | Self::InventoryRecord(minimum)
                if get_rank(role) < get_rank(minimum) =>
            {
                vec![StatusCode::FORBIDDEN]
            }
            _ => vec![],
        }
    }
}

fn get_rank(role: Role) -> u8 {
    match role {
        Role::Viewer => 0,
        Role::Editor => 1,
        Role::Owner => 2,
    }
}
