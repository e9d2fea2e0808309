//! The client's IP address, as seen through the trusted proxies.

use std::net::{IpAddr, SocketAddr};
use std::sync::Arc;

use axum::extract::rejection::ExtensionRejection;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;
use ipnet::IpNet;

use crate::state::AppState;

pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<Arc<AppState>> for ClientAddress {
    type Rejection = ExtensionRejection;

    async fn from_request_parts(parts: &mut Parts, state: &Arc<AppState>) -> Result<Self, Self::Rejection> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state).await?;
        let trusted_networks = &state.config.trusted_proxy_networks;
        Ok(Self(resolve_client_address(
            peer.ip(),
            &parts.headers,
            trusted_networks,
        )))
    }
}

/// Each proxy appends its peer to X-Forwarded-For, so an entry is reliable only if every later hop is trusted.
fn resolve_client_address(peer_address: IpAddr, headers: &HeaderMap, trusted_networks: &[IpNet]) -> IpAddr {
    let mut forwarded_entries = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','));

    let mut address = peer_address.to_canonical();
    while trusted_networks.iter().any(|network| network.contains(&address))
        && let Some(previous_hop) = forwarded_entries.next_back().and_then(parse_forwarded_entry)
    {
        address = previous_hop.to_canonical();
    }
    address
}

/// Some proxies append the port to the address.
fn parse_forwarded_entry(entry: &[u8]) -> Option<IpAddr> {
    let text = str::from_utf8(entry).ok()?.trim();
    text.parse()
        .or_else(|_| text.parse().map(|address: SocketAddr| address.ip()))
        .ok()
}

#[cfg(test)]
mod tests {
    use axum::http::HeaderValue;

    use super::*;

    fn resolve_address(peer_address: &str, forwarded_for: &[u8]) -> String {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", HeaderValue::from_bytes(forwarded_for).unwrap());
        let trusted_networks = ["10.0.0.0/8".parse().unwrap()];
        resolve_client_address(peer_address.parse().unwrap(), &headers, &trusted_networks).to_string()
    }

    #[test]
    fn ignores_header_from_untrusted_peer() {
        assert_eq!(resolve_address("192.0.2.1", b"198.51.100.7"), "192.0.2.1");
    }

    #[test]
    fn skips_every_trusted_hop() {
        assert_eq!(resolve_address("10.0.0.1", b"198.51.100.7, 10.0.0.2"), "198.51.100.7");
    }

    #[test]
    fn ignores_entries_that_client_prepended() {
        assert_eq!(
            resolve_address("10.0.0.1", b"\xff, 192.0.2.9, 198.51.100.7"),
            "198.51.100.7"
        );
    }

    #[test]
    fn accepts_entry_with_port() {
        assert_eq!(resolve_address("10.0.0.1", b"[2001:db8::1]:443"), "2001:db8::1");
    }

    #[test]
    fn matches_ipv4_mapped_peer_against_ipv4_network() {
        assert_eq!(resolve_address("::ffff:10.0.0.1", b"198.51.100.7"), "198.51.100.7");
    }

    #[test]
    fn stops_at_malformed_entry() {
        assert_eq!(resolve_address("10.0.0.1", b"198.51.100.7, unknown"), "10.0.0.1");
    }
}
