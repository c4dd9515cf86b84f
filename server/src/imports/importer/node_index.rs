use std::collections::HashMap;

use platemark_register::normalize_name;
use uuid::Uuid;

/// A folder or a location.
pub struct Node {
    pub id: Uuid,
    /// The folder that contains it.
    pub parent_id: Option<Uuid>,
    pub name: String,
    pub sort_index: i32,
}

/// The folders or the locations of an inventory, by id and by name.
#[derive(Default)]
pub struct NodeIndex {
    nodes: HashMap<Uuid, Node>,
    /// By normalised name, then by parent. Siblings can share a name.
    ids_by_name: HashMap<String, HashMap<Option<Uuid>, Vec<Uuid>>>,
    next_sort_index: i32,
    unsaved_ids: Vec<Uuid>,
}

impl NodeIndex {
    pub fn get_node(&self, id: Option<Uuid>) -> Option<&Node> {
        self.nodes.get(&id?)
    }

    pub fn find_child(&self, parent_id: Option<Uuid>, name: &str) -> Option<Uuid> {
        self.ids_by_name
            .get(&normalize_name(name))?
            .get(&parent_id)?
            .first()
            .copied()
    }

    /// The nodes with `name` under any parent.
    pub fn iter_named(&self, name: &str) -> impl Iterator<Item = &Node> {
        let ids_by_parent = self.ids_by_name.get(&normalize_name(name));
        ids_by_parent
            .into_iter()
            .flat_map(HashMap::values)
            .flatten()
            .map(|id| &self.nodes[id])
    }

    pub fn find_or_create_child(&mut self, parent_id: Option<Uuid>, name: &str) -> Uuid {
        self.find_child(parent_id, name).unwrap_or_else(|| {
            let id = Uuid::new_v4();
            self.insert_node(Node {
                id,
                parent_id,
                name: name.to_owned(),
                sort_index: self.next_sort_index,
            });
            self.unsaved_ids.push(id);
            id
        })
    }

    /// Returns the nodes that were created since the last call.
    pub fn take_unsaved_nodes(&mut self) -> impl Iterator<Item = &Node> {
        self.unsaved_ids.drain(..).map(|id| &self.nodes[&id])
    }

    /// Takes over the stored state of a node.
    pub fn apply_change(&mut self, node: Node, is_deleted: bool) {
        if let Some(old_node) = self.nodes.remove(&node.id) {
            self.get_same_name_ids(&old_node)
                .retain(|id| *id != node.id);
        }
        if !is_deleted {
            self.insert_node(node);
        }
    }

    fn insert_node(&mut self, node: Node) {
        self.next_sort_index = self.next_sort_index.max(node.sort_index.saturating_add(1));
        self.get_same_name_ids(&node).push(node.id);
        self.nodes.insert(node.id, node);
    }

    fn get_same_name_ids(&mut self, node: &Node) -> &mut Vec<Uuid> {
        let ids_by_parent = self
            .ids_by_name
            .entry(normalize_name(&node.name))
            .or_default();
        ids_by_parent.entry(node.parent_id).or_default()
    }
}
