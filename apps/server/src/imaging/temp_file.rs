use std::fs::File;
use std::io::{self, Write};
use std::os::unix::fs::FileExt;
use std::pin::pin;
use std::sync::Arc;

use bytes::Bytes;
use futures_util::{Stream, StreamExt, stream};
use tokio::io::AsyncWriteExt;

const CHUNK_BYTES: usize = 64 * 1024;

#[derive(Debug, thiserror::Error)]
pub enum SpoolError<E> {
    #[error("the stream exceeds its size limit")]
    TooLarge,
    #[error("reading the stream failed: {0}")]
    Source(E),
    #[error("writing the temporary file failed: {0}")]
    Io(#[from] io::Error),
}

/// An immutable file with no directory entry, so neither a drop nor a crash leaves it on disk.
///
/// Reads are positional: clones share one descriptor and can be streamed concurrently.
///
/// A stream reads on the polling thread. The file was just written, and copying a chunk from the page cache takes less
/// time than handing it to another thread.
#[derive(Clone, Debug)]
pub struct TempFile {
    file: Arc<File>,
    byte_count: u64,
}

impl TempFile {
    pub async fn from_stream<E>(
        chunks: impl Stream<Item = Result<Bytes, E>>,
        max_bytes: u64,
    ) -> Result<Self, SpoolError<E>> {
        let mut file = tokio::fs::File::from_std(tempfile::tempfile()?);
        file.set_max_buf_size(CHUNK_BYTES);
        let mut byte_count = 0;
        let mut chunks = pin!(chunks);
        while let Some(chunk) = chunks.next().await.transpose().map_err(SpoolError::Source)? {
            byte_count += chunk.len() as u64;
            if byte_count > max_bytes {
                return Err(SpoolError::TooLarge);
            }
            file.write_all(&chunk).await?;
        }
        file.flush().await?;
        Ok(Self {
            file: Arc::new(file.into_std().await),
            byte_count,
        })
    }

    /// Blocks the calling thread.
    pub(crate) fn from_bytes(bytes: &[u8]) -> io::Result<Self> {
        let mut file = tempfile::tempfile()?;
        file.write_all(bytes)?;
        Ok(Self {
            file: Arc::new(file),
            byte_count: bytes.len() as u64,
        })
    }

    pub(crate) fn byte_count(&self) -> u64 {
        self.byte_count
    }

    /// Blocks the calling thread.
    pub(crate) fn read_all(&self) -> io::Result<Vec<u8>> {
        self.read_range(0, self.byte_count)
    }

    pub(crate) fn into_stream(self) -> impl Stream<Item = io::Result<Bytes>> + Send + 'static {
        stream::iter((0..self.byte_count).step_by(CHUNK_BYTES)).map(move |start| {
            let end = self.byte_count.min(start + CHUNK_BYTES as u64);
            self.read_range(start, end).map(Bytes::from)
        })
    }

    fn read_range(&self, start: u64, end: u64) -> io::Result<Vec<u8>> {
        let mut bytes = vec![0; (end - start) as usize];
        self.file.read_exact_at(&mut bytes, start)?;
        Ok(bytes)
    }
}
