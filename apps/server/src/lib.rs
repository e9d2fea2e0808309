//! Scribloop's API server.

pub mod image_model;
pub mod imaging;
pub mod packs;
pub mod receipts;
pub mod stores;
