//! Tests of the HTTP API on real PostgreSQL. They form one binary, so that they link once.

#[path = "../support/mod.rs"]
mod support;
mod test_server;

mod bad_input;
mod cancellation;
mod charging;
mod constraints;
mod credits;
mod free_credits;
mod health;
mod interleaving;
mod limits;
mod live_balance;
mod mail;
mod openapi;
mod production_binary;
mod pruning;
mod purchases;
mod transfers;
