/** Logs the error's name and code only, because its message can quote reminder text. */
export function logFailure(operation: string, error: unknown): void {
  const { name, code } = Object(error) as { name?: string; code?: string };
  console.warn(`${operation} failed: name=${name}, code=${code}`);
}
