/** Lets the screen draw and handle touches between the steps of a long task. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve));
}
