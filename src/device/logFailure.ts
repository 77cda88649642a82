/** Returns a rejection handler for an operation that the lifter's task does not depend on. */
export function logFailure(operationName: string): (error: unknown) => void {
  return (error) => console.warn(`${operationName} failed.`, error);
}
