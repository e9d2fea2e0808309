//! Scribloop's API server.
