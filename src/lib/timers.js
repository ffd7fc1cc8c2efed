export function waitSeconds(secondCount) {
  return new Promise((resolve) => setTimeout(resolve, secondCount * 1000));
}
