//! x509-parser.
