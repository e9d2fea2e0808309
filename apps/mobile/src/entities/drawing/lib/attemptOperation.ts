/** Runs a file operation whose failure loses no data, and returns whether it succeeded. */
export function attemptOperation(operation: () => void): boolean {
  try {
    operation();
    return true;
  } catch {
    return false;
  }
}
