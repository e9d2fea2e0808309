use std::io;
use std::sync::Arc;
use std::thread::available_parallelism;

use rayon::{ThreadPool, ThreadPoolBuilder};
use tokio::sync::{Semaphore, oneshot};

/// A task holds about 30 MB of decoded pixels, so this bounds memory on a machine with many cores.
const MAX_WORKER_COUNT: usize = 8;

/// Runs CPU-bound tasks off the async runtime, a bounded number at a time, in arrival order.
///
/// The allocator retains freed buffers per thread, so these few threads use less memory than Tokio's blocking pool.
#[derive(Clone)]
pub struct PixelWorkers {
    pool: Arc<ThreadPool>,
    /// Tasks wait here and not in the pool's queue, so that a cancelled request never starts its task.
    permits: Arc<Semaphore>,
}

impl PixelWorkers {
    pub fn new() -> anyhow::Result<Self> {
        let worker_count = available_parallelism()?.get().min(MAX_WORKER_COUNT);
        let pool = ThreadPoolBuilder::new()
            .num_threads(worker_count)
            // Without a handler, a panic aborts the process.
            .panic_handler(|_| tracing::error!("a pixel task panicked"))
            .build()?;
        Ok(Self {
            pool: Arc::new(pool),
            permits: Arc::new(Semaphore::new(worker_count)),
        })
    }

    /// Fails only if `task` panics.
    pub async fn run<T: Send + 'static>(&self, task: impl FnOnce() -> T + Send + 'static) -> io::Result<T> {
        let permit = self.permits.clone().acquire_owned().await.map_err(io::Error::other)?;
        let (sender, receiver) = oneshot::channel();
        self.pool.spawn(move || {
            // Sending fails only when the caller was cancelled.
            let _ = sender.send(task());
            drop(permit);
        });
        receiver.await.map_err(io::Error::other)
    }
}
