#[test]
fn openapi_json_matches_handlers() {
    assert!(
        scribloop_server::http::render_openapi().unwrap() == include_str!("../../openapi.json"),
        "openapi.json is stale; run `npm run generate:api`"
    );
}
