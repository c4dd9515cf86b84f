//! The Platemark server.
