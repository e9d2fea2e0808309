use std::io;
use std::sync::Arc;
use std::thread::available_parallelism;

use tokio::sync::Semaphore;
use tokio::task::spawn_blocking;

/// A task holds about 30 MB of decoded pixels, so this bounds memory on a machine with many cores.
const MAX_WORKER_COUNT: usize = 8;

/// Runs CPU-bound tasks off the async runtime, a bounded number at a time, in arrival order.
#[derive(Clone)]
pub struct PixelWorkers {
    permits: Arc<Semaphore>,
}

impl PixelWorkers {
    pub fn new() -> io::Result<Self> {
        let worker_count = available_parallelism()?.get().min(MAX_WORKER_COUNT);
        Ok(Self {
            permits: Arc::new(Semaphore::new(worker_count)),
        })
    }

    /// Fails only if `task` panics or the runtime shuts down.
    pub async fn run<T: Send + 'static>(&self, task: impl FnOnce() -> T + Send + 'static) -> io::Result<T> {
        let permit = self.permits.clone().acquire_owned().await.map_err(io::Error::other)?;
        // The task owns the permit because it keeps running when the caller is cancelled.
        let output = spawn_blocking(move || {
            let _permit = permit;
            task()
        });
        Ok(output.await?)
    }
}
