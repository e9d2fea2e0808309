use std::convert::Infallible;

use bytes::Bytes;
use futures_util::{TryStreamExt, stream};

use crate::imaging::{SpoolError, TempFile};

async fn spool_bytes(content: &[u8], max_bytes: u64) -> Result<TempFile, SpoolError<Infallible>> {
    TempFile::from_stream(
        stream::iter(content.chunks(7000).map(|chunk| Ok(Bytes::copy_from_slice(chunk)))),
        max_bytes,
    )
    .await
}

#[tokio::test]
async fn streams_whole_content_to_concurrent_readers() {
    let content: Vec<u8> = (0..200_000_u32).map(|index| (index % 251) as u8).collect();
    let file = spool_bytes(&content, 200_000).await.unwrap();
    let read_file = || file.clone().into_stream().map_ok(Vec::from).try_concat();

    let (first, second) = tokio::try_join!(read_file(), read_file()).unwrap();

    assert!(first == content && second == content);
}

#[tokio::test]
async fn rejects_stream_above_limit() {
    assert!(matches!(spool_bytes(&[0; 11], 10).await, Err(SpoolError::TooLarge)));
}
