FROM rust:1.95-bookworm AS build
WORKDIR /build
COPY . .
ENV SQLX_OFFLINE=true
RUN --mount=type=cache,target=/usr/local/cargo/registry \
    --mount=type=cache,target=/build/target \
    cargo build --release --locked --bin scribloop-server \
    && cp target/release/scribloop-server /usr/local/bin/

FROM debian:bookworm-slim
RUN apt-get update \
    && apt-get install --yes --no-install-recommends ca-certificates \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --uid 10001 scribloop
COPY --from=build /usr/local/bin/scribloop-server /usr/local/bin/
USER 10001
ENV LISTEN_ADDRESS=0.0.0.0:8787
EXPOSE 8787
ENTRYPOINT ["scribloop-server"]
