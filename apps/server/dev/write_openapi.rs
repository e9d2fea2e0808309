//! Writes openapi.json from the handlers: `cargo run --example write_openapi`.

fn main() -> anyhow::Result<()> {
    let path = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");
    Ok(std::fs::write(path, scribloop_server::http::render_openapi()?)?)
}
