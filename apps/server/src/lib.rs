//! Scribloop's API server.
//!
//! An entry point parses a [`config::Config`], chooses the [`state::Services`] and runs a [`server::Server`].

mod balance_feed;
pub mod config;
pub mod database;
mod generation;
pub mod http;
pub mod image_model;
pub mod imaging;
pub mod jobs;
pub mod ledger;
pub mod mail;
pub mod packs;
pub mod process;
pub mod receipts;
pub mod server;
pub mod state;
pub mod stores;
